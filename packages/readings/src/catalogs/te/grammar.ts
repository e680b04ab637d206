import { HOUSES, NAMES, recordOf } from '@astro/contract';
import type { Grammar } from '../../grammar';

// Every planet takes masculine verbs, and case endings join a sign or a house unchanged: మేషంలో, 7వ స్థానంలో.
export const grammar: Grammar = {
  planets: NAMES.te.planets,
  houses: recordOf(HOUSES, (house) => `${house}వ స్థానం`),
  spheres: {
    career: 'వృత్తి',
    relationships: 'అనుబంధాలు',
    finance: 'ధనం',
    health: 'ఆరోగ్యం',
    family: 'కుటుంబం',
    education: 'చదువు',
    investment: 'పెట్టుబడులు',
    sudden_events: 'ఆకస్మిక పరిణామాలు',
  },
  sentenceGap: ' ',
  forms: {
    // The stem that stands before a noun: గురు మహాదశ.
    stem: {
      sun: 'రవి',
      moon: 'చంద్ర',
      mars: 'కుజ',
      mercury: 'బుధ',
      jupiter: 'గురు',
      venus: 'శుక్ర',
      saturn: 'శని',
      rahu: 'రాహు',
      ketu: 'కేతు',
    },
    // The oblique, for "of" and before a postposition: శుక్రుడి వల్ల, పెట్టుబడుల విషయంలో.
    of: (noun) => noun.replace(/డు$/, 'డి').replace(/లు$/, 'ల'),
  },
};
