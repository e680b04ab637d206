import type { Questions } from './shape';

export const hiLatn: Questions = {
  career: {
    should: 'kya mujhe job change karni chahiye? | naukri chhod du ya nahi, kya ye sahi hai',
    when: 'meri naukri kab lagegi | promotion kab hoga mera | sarkari nokri kab milegi',
    why: 'mera dhandha kyu nahi chal raha',
    outlook: 'is saal vyapar kaisa rahega',
  },
  relationships: {
    when: 'shaadi kab hogi? | meri shadi kb hogi | sacha pyaar kab milega',
    why: 'pati se jhagda kyun hota hai',
    will: 'kya wo wapas aayegi',
    outlook: 'meri love life kaisi rahegi',
  },
  finance: {
    when: 'karz kab utrega | paisa kab aayega',
    why: 'paise kyon nahi tikte',
    what_to_do: 'aamdani badhane ke upay batao',
  },
  health: {
    outlook: 'meri sehat kaisi rahegi | maa ki tabiyat kaisi rahegi agle mahine',
    when: 'bimari kab theek hogi',
    why: 'neend kyu nahi aati',
  },
  family: {
    when: 'santan kab hogi',
    why: 'ghar me kalesh kyu rehta hai',
    outlook: 'parivar ke liye ye saal kaisa hai',
    never: 'ladka hoga ya ladki',
  },
  education: {
    will: 'kya main exam me pass ho jaunga',
    what_to_do: 'padhai me man nahi lagta kya karu',
    outlook: 'bete ki padhai kaisi rahegi',
  },
  investment: {
    should: 'share market me paisa lagana chahiye? | kya abhi zameen kharidna sahi rahega',
    when: 'apna ghar kab banega',
  },
  sudden_events: { worry: 'koi durghatna ka khatra to nahi', when: 'mukadma kab khatam hoga' },
  general: {
    outlook: 'aaj ka din kaisa rahega',
    when: 'mere acche din kab aayenge',
    chart: 'meri rashi kya hai',
    distress: 'mujhe ab jeena nahi hai',
  },
};
