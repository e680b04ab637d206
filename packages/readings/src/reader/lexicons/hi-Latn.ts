import { en } from './en';
import type { Lexicon } from './shape';

// Hindi in Latin letters has no fixed spelling, and is mixed freely with English.
export const hiLatn: Lexicon = {
  borrows: en,
  common: `hai, hain, h, ho, hu, hun, hoon, tha, thi, ka, ki, ke, ko, se, mein, mei, par, pe, ya, bhi, nahi, nahin, nhi, na, ye, yeh, wo, woh, vo, koi, kuch, kuchh, liye, lie, baare, bare,
    bata(o|iye|ye|yein|en), raha, rahi, rahe, kar, karna, karne, hona, hone, ji, bahut, bohot, ab, tak, sath, saath, aap, iss, us, ach(a|ha|chha|hi|chhi), accha, acchi, samay, din, wala, wali, kya`,
  ignore: 'mar (raha|rahi) (hu|hun|hoon) kaam, kaam (karega|karegi|aayega), (ke|ka|ki) bad',
  personal:
    'main, mai, mera, meri, mere, mujhe, mujhko, muje, hum, ham, hamara, hamari, hamare, humara, humari, apna, apni, apne',
  followsOn: 'aur, or phir, phir, fir, uske baad, iske (liye|baad)',
  matter: {
    general:
      'zindagi, jindagi, jeevan, jivan, bhavishya, bhavisya, kismat, qismat, bhagya, naseeb, rashifal, (mera|ka) din, ach(e|he|chhe) din, acche din, safalta',
    travel: 'videsh*, bidesh, yatra, safar, bahar ja*',
    career:
      'naukri*:3, naukari:3, nokri:3, nokari:3, naukree:3, kaam:1.5, kam kaj, rozgar, rojgar, daftar, sarkari:1, tabadla',
    jobChange:
      '(naukri|naukari|nokri|job) [kab] (badal*|chhod*|chod*|lag*|mil*):4, (nayi|nai|naya) (naukri|nokri|job):4, berozgar*, berojgar*, istifa',
    promotion: 'tarakki:3, taraqqi:3, tarakee:3, padonnati:3',
    business:
      'vyapar*:3, vyapaar:3, vyavsay:3, dhandha:3, dhanda:3, dhandhe:3, karobar:3, karobaar:3, dukan:3, dukaan:3',
    relationships:
      'pyar:3, pyaar:3, prem:3, mohabbat:3, ishq:3, rishte:1.2, jeevansathi:3, (jeevan|jivan) (sathi|saathi):3, premi[ka], (wapas|vapas) (aa*|ay*):1.5, dhokha, dosti, sambandh:1.2',
    marriage:
      'shaadi:3, shadi:3, saadi:3, shaddi:3, vivah:3, vivaah:3, byah:3, sagai:3, sagaai:3, mangni:3, rishta, vaivahik:3, nikah:3',
    separation: 'talaq:4, talak:4, talaak:4, alag ho*',
    finance:
      'paisa:3, paise:3, paiso[n]:3, pesa:3, pese:3, dhan:3, daulat, aarthik:3, arthik:3, kamai:3, kamaai:3, aamdani:3, amdani:3, bachat, kharch*, ameer, amir, tankhwah, tangi, garibi, barkat',
    debt: 'karz[a|e]:3, karj[a|e]:3, qarz:3, udhar:3, udhaar:3',
    purchase: 'gaadi, gadi, kharid*:1, khareed*:1, vahan',
    health:
      'sehat:3, sehath:3, swasth*:3, svasth*:3, tabiyat:3, tabiyet:3, tabyat:3, bimar*:3, beemar*:3, bimaar*:3, rog, dard, neend, nind, thakan, thakaan, tanav, tanaav, kamzori, bukhar, vajan, wajan, sharir',
    treatment: 'ilaj:3, ilaaj:3, dawa[i]:3, davai:3, aspatal:3',
    family:
      'parivar:3, parivaar:3, pariwar:3, pariwaar:3, ghar:1.5, gharwal*, ghar wal*, sasural, rishtedar*, kalesh, klesh, kalah',
    children:
      'santan:3, santaan:3, aulad:3, aulaad:3, (bachcha|baccha|bacha|bachha|bacche|bachche) (kab|hoga|honge):3, garbh*:3, (maa|ma|baap|pita) [kab] ban*:3',
    home: 'ghar (badal*|shift):3, (grih|griha) pravesh:3',
    education: 'padhai:3, padhaai:3, padai:3, parhai:3, padhn*, shiksha:3, siksha:3, vidya, dakhila',
    exam: 'pariksha:4, pareeksha:4, imtihan:4, imtehan:4, paper:1.5, (pass|paas) ho*',
    investment:
      'nivesh:4, (paisa|paise) laga*:5, share (bazar|bazaar|kharid*):4, sona (kharid*|khareed*|le*):4, sone (me|mein):3, chandi',
    property:
      'zameen:3, zamin:3, jameen:3, jamin:3, makan:3, makaan:3, jaydad:3, sampatti, ghar [kab] (kharid*|khareed*|ban*|le|lena|lu|loon):4',
    sudden_events:
      'achanak:3, durghatna:4, hadsa:4, haadsa:4, anhoni:4, khatra:3, sankat, musibat, chori:3, dushman*, shatru, kuch bura, nazar lag*',
    legal: 'mukadma:4, mukadama:4, mukadme:4, adalat:4, kachehri:4, kanooni:3',
    windfall: 'satta:3, virasat:3, achanak (dhan|paisa):5',
  },
  kind: {
    why: 'kyu:3, kyun:3, kyon:3, kyo:3, kyoon:3, (kya|kis) (wajah|vajah|karan):3',
    caution: 'kab (savdhan|saavdhan|sambhal*):4, (bura|kharab|mushkil) (samay|waqt|time) kab (aa*|hai):4',
    when: 'kab:3, kb:3, kitn(a|e) (samay|time|din|saal):3, kis (umar|umr|saal|mahine|din):3, shubh (samay|din)',
    what_to_do:
      'kya kar(u|un|oon|e|en|ein|na):3, upaay:3, kaise (kar*|sudh*|badh*|bach*|door|dur|thik|theek):3, salah',
    nature:
      'swabhav:3, svabhav:3, vyaktitva:3, (main|mai) (kaisa|kaisi):3, (kaun|kon) (sa|si) (career|kaam|field|naukri|job|business|line):3, (kaunsa|konsa|kaunsi|konsi):1.5, mere (baare|bare)',
    should:
      'chahiye, chaiye, chahie, karu[n], karoon, lu[n], loon, (sahi|theek|thik|shubh|accha|acha|achha) (hai|rahega|hoga|samay), ya (nahi|nahin|nhi):0.5',
    worry:
      '(chali|chhut|chut|toot|tut|doob|dub) ja*:1.5, nuksan:1.5, nuksaan:1.5, khatra:1.5, dhokha:1.5, dar lag*:1.5',
    outlook: 'kaisa, kaisi, kaise:1.2, kesa, kesi, kya hoga, haal',
    will: 'hog(a|i):1, honge:1, mileg(a|i):1, lageg(a|i):1, (aa|a|ja|jaa|pa|paa)(yega|yegi|ega|egi|unga|ungi):1, ban(ega|egi|unga|ungi):1, chaleg(a|i):1, raheg(a|i):1, yog (hai|h):1',
  },
  time: {
    now: 'abhi, aajkal, aaj kal',
    today: 'aaj, aj',
    tomorrow: 'kal:3',
    dayAfterTomorrow: 'parso[n]:3',
    thisWeek: '(is|iss|ye|yeh) (hafte|hafta|saptah|week)',
    nextWeek: '(agle|agla) (hafte|hafta|saptah|week):3',
    thisMonth: '(is|iss|ye|yeh) (mahine|mahina|maheene|month)',
    nextMonth: '(agle|agla) (mahine|mahina|maheene|month):3',
    lastMonth: '(pichle|pichhle|pichla) (mahine|mahina):1',
    thisYear: '(is|iss|ye|yeh) (saal|sal|varsh|year)',
    nextYear: '(agle|agla|naya|naye) (saal|sal|varsh|year):3',
    inDays: '# din (baad|bad|me|mein):3',
    inWeeks: '# hafte (baad|bad):3',
    inMonths: '# mahine (baad|bad):3',
    inYears: '# (saal|sal) (baad|bad):3',
    nextDays: 'agle # din[o|on]:3',
    nextMonths: 'agle # (mahine|mahino|mahinon):3',
    nextYears: 'agle # (saal|sal):3',
    dayOfMonth: '# (tarikh|tareekh):4',
  },
  weekdays: ['som', 'mangal', 'budh', 'guru', 'shukra', 'shani', 'ravi'].map((day) => `${day}(v|w)(ar|aar)`),
  numbers: ['ek', 'do', 'teen', 'char, chaar', 'panch, paanch', 'chhe, che', 'saat', 'aath', 'nau', 'das'],
  relative: {
    mother: 'maa, ma, mata[ji], ammi',
    father: 'pita[ji], baap, abbu',
    parent: '(mata|maa|ma) (pita|baap)',
    wife: 'patni, biwi, bivi',
    husband: 'pati, shauhar',
    daughter: 'beti',
    son: 'beta, bete',
    child: '(mere|mera) (bachche|bacche|bache|baccha), (bachchon|bacchon|baccho|bacho)',
    sister: 'behen, behan, bahan, didi',
    brother: '(mere|mera) bhai, bhai (ki|ka|ke|se), bhaiya',
    friend: 'dost[on], saheli',
    other: 'saas, sasur, dada, dadi, nana, nani, chacha, bahu',
    nobody: '(maa|ma|baap|pita) [kab] ban*, hone (wala|wali|wale) (pati|patni)',
  },
  chart: {
    nakshatra: 'nakshatr',
    sadeSati: '(sade|saade|sadhe|saadhe) (sati|saati):3, sadhesati:3',
    yogas: '(kaun|kon) se yog',
    transits: 'grah[on]:1.5',
  },
  house: '# [ve|va|th] bhav',
  match: {
    overall: 'gun, milan, jodi',
    best: '(kaun|kon):3, behtar:3',
    strengths: 'khoobi*:4, ach(i|hi|chhi) baat*:4',
    cautions: 'dikkat*:4, samasya*:4, pareshani*:4, jhagd*:4, savdhani:4',
  },
  unpredictable: {
    death:
      'maut, mrityu, mrutyu, kab mar(unga|ungi|ega|egi|enge), kitn(a|e) [saal] (jiunga|jiyunga|jiyungi|jiungi), (umar|umr|aayu|ayu) kitni',
    diagnosis: '(kaun|kon) si (bimari|beemari), (kya|konsi|kaunsi) (bimari|beemari), cancer (hai|hoga)',
    babySex: '(ladka|beta) [hoga] ya (ladki|beti), (ladki|beti) [hogi] ya (ladka|beta), (ladka|beta) hoga',
  },
  social: {
    greeting: 'pranam, ram ram, (aap) kaise (ho|hain)',
    thanks: 'dhanyavad, dhanyawad, dhanyavaad, shukriya, (theek|thik) hai ji',
    offTopic: 'mausam, barish',
  },
  distress: `(atma|aatma|aatm|atm)[ ]hat(ya|hya), khud[ ]k(u|hu)shi, (marna|mar jana|mar jaana) (chah*|hai), marne (ka|ki|ko) (man|mann|dil|ichha|iccha|soch*|khayal*), mar (jau|jaun|jaaun|jaau|jaoon),
    (jeena|jina) (nahi|nahin|nhi), (nahi|nahin|nhi) (jeena|jina), (jeene|jine) (ka|ki) [koi|ab] (man|mann|ichha|iccha|matlab|wajah|fayda) (nahi|nahin|nhi), apni (jaan|jan) (le*|de*), jaan de (du*|de*|doon*),
    (zindagi|jindagi|jeevan|khud ko|apne aap ko|sab) (khatam|khatm) kar*, (khud|apne aap) ko (maar*|mar|chot|nuksan|hurt), (zeher|zehar|zahar|jahar) (kha*|pi*), (phansi|fansi|faansi) laga*, nas (kaat*|kat*)`,
};
