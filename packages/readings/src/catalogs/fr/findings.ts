import type { Catalog } from '../en';

export const findings: Catalog['findings'] = {
  dated: {
    running: '{text} Jusqu’au {date:day}.',
    span: '{text} Du {fromDate:day} au {toDate:day}.',
    day: '{text} Le {date:day}.',
  },
  gochara: {
    helps: '{planet} vous aide en {sign}, {house:nth} signe depuis votre Lune.',
    hinders: '{planet} vous pèse en {sign}, {house:nth} signe depuis votre Lune.',
  },
  overMoon: {
    helps: '{planet} vous aide en {sign}, votre signe lunaire.',
    hinders: '{planet} vous pèse en {sign}, votre signe lunaire.',
  },
  vedha: '{planet} est en {sign}, une bonne place, mais {otherPlanet} bloque son aide (vedha).',
  relief: '{planet} est en {sign}, une place difficile, mais {otherPlanet} allège la pression.',
  occupation: {
    helps: '{planet} vous aide en passant en {sign}, votre {house}.',
    hinders: '{planet} vous pèse en passant en {sign}, votre {house}.',
  },
  aspect: {
    helps: '{planet}, en {sign}, aspecte favorablement votre {house}.',
    hinders: '{planet}, en {sign}, aspecte avec exigence votre {house}.',
  },
  points: 'Son score d’ashtakavarga y est de {points} sur 8.',
  period: {
    major: {
      helps: 'Votre période majeure {planet:of} vous soutient.',
      hinders: 'Votre période majeure {planet:of} demande de la patience.',
    },
    sub: {
      helps: 'Votre sous-période {planet:of} vous soutient.',
      hinders: 'Votre sous-période {planet:of} demande de la patience.',
    },
    subSub: {
      helps: 'Votre courte période {planet:of} vous soutient.',
      hinders: 'Votre courte période {planet:of} demande de la patience.',
    },
  },
  tie: {
    rules: 'Cette planète gouverne votre {house}.',
    occupies: 'À votre naissance, cette planète était dans votre {house}.',
    signifies: 'Cette planète est une gardienne naturelle (karaka) de ce domaine.',
  },
  tara: {
    '1': 'La Lune est en {nakshatra}, une étoile sensible pour vous (Janma tara).',
    '2': 'La Lune est en {nakshatra}, votre étoile d’abondance (Sampat tara).',
    '3': 'La Lune est en {nakshatra}, votre étoile des contretemps (Vipat tara).',
    '4': 'La Lune est en {nakshatra}, votre étoile de bien-être (Kshema tara).',
    '5': 'La Lune est en {nakshatra}, votre étoile des obstacles (Pratyari tara).',
    '6': 'La Lune est en {nakshatra}, votre étoile de réussite (Sadhana tara).',
    '7': 'La Lune est en {nakshatra}, votre étoile de pause (Naidhana tara).',
    '8': 'La Lune est en {nakshatra}, votre étoile amie (Mitra tara).',
    '9': 'La Lune est en {nakshatra}, votre étoile la plus amicale (Parama Mitra tara).',
  },
  chandra: {
    '1': 'La Lune est de nouveau en {sign}, votre signe lunaire, ce qui vous ancre.',
    '2': 'La Lune est en {sign}, 2e signe depuis votre signe lunaire, et vous soutient peu.',
    '3': 'La Lune est en {sign}, 3e signe depuis votre signe lunaire, ce qui donne du courage.',
    '4': 'La Lune est en {sign}, 4e signe depuis votre signe lunaire, ce qui trouble l’humeur.',
    '5': 'La Lune est en {sign}, 5e signe depuis votre signe lunaire, ce qui disperse l’attention.',
    '6': 'La Lune est en {sign}, 6e signe depuis votre signe lunaire, ce qui aide à régler les problèmes.',
    '7': 'La Lune est en {sign}, 7e signe depuis votre signe lunaire, ce qui attire la bienveillance.',
    '8': 'La Lune est en {sign}, 8e signe depuis votre signe lunaire : c’est le repos du mois (chandrashtama).',
    '9': 'La Lune est en {sign}, 9e signe depuis votre signe lunaire, ce qui ralentit les résultats.',
    '10': 'La Lune est en {sign}, 10e signe depuis votre signe lunaire, ce qui aide à conclure.',
    '11': 'La Lune est en {sign}, 11e signe depuis votre signe lunaire, sa place la plus généreuse.',
    '12': 'La Lune est en {sign}, 12e signe depuis votre signe lunaire, ce qui baisse l’énergie.',
  },
  ended: {
    transit: {
      helps: '{planet} ne vous aide plus en {sign}.',
      hinders: '{planet} ne vous pèse plus en {sign}.',
    },
    vedha: '{otherPlanet} ne bloque plus {planet}.',
    relief: '{otherPlanet} n’allège plus la pression {planet:of}.',
    period: {
      helps: 'Une période porteuse {planet:of} s’est achevée.',
      hinders: 'Une période exigeante {planet:of} s’est achevée.',
    },
    tara: {
      helps: 'La Lune a quitté {nakshatra}, une étoile qui vous aide.',
      hinders: 'La Lune a quitté {nakshatra}, une étoile exigeante pour vous.',
    },
  },
};
