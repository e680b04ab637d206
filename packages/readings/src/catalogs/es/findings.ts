import type { Catalog } from '../en';

export const findings: Catalog['findings'] = {
  dated: {
    running: '{text} Hasta el {date}.',
    span: '{text} Del {fromDate} al {toDate}.',
    day: '{text} El {date}.',
  },
  gochara: {
    helps: '{planet} ayuda en {sign}, la {house} desde tu Luna.',
    hinders: '{planet} presiona en {sign}, la {house} desde tu Luna.',
  },
  overMoon: {
    helps: '{planet} ayuda desde {sign}, tu signo lunar.',
    hinders: '{planet} presiona desde {sign}, tu signo lunar.',
  },
  vedha: '{planet} tiene buena posición en {sign}, pero {otherPlanet} bloquea su ayuda (vedha).',
  relief: '{planet} tiene una posición difícil en {sign}, pero {otherPlanet} alivia la presión.',
  occupation: {
    helps: '{planet} ayuda a su paso por {sign}, tu {house}.',
    hinders: '{planet} presiona a su paso por {sign}, tu {house}.',
  },
  aspect: {
    helps: 'Desde {sign}, {planet} lanza un aspecto favorable a tu {house}.',
    hinders: 'Desde {sign}, {planet} lanza un aspecto exigente a tu {house}.',
  },
  points: 'Su puntuación de ashtakavarga ahí es {points} de 8.',
  period: {
    major: {
      helps: 'Tu periodo mayor {planet:de} te apoya.',
      hinders: 'Tu periodo mayor {planet:de} pide paciencia.',
    },
    sub: {
      helps: 'Tu subperiodo {planet:de} te apoya.',
      hinders: 'Tu subperiodo {planet:de} pide paciencia.',
    },
    subSub: {
      helps: 'Tu periodo corto {planet:de} te apoya.',
      hinders: 'Tu periodo corto {planet:de} pide paciencia.',
    },
  },
  tie: {
    rules: 'Ese planeta rige tu {house}.',
    occupies: 'Al nacer tenías ese planeta en tu {house}.',
    signifies: 'Ese planeta es significador natural (karaka) de esta área de la vida.',
  },
  tara: {
    '1': 'La Luna está en {nakshatra}, una estrella sensible para ti (Janma tara).',
    '2': 'La Luna está en {nakshatra}, tu estrella de la abundancia (Sampat tara).',
    '3': 'La Luna está en {nakshatra}, tu estrella de los pequeños tropiezos (Vipat tara).',
    '4': 'La Luna está en {nakshatra}, tu estrella del bienestar (Kshema tara).',
    '5': 'La Luna está en {nakshatra}, tu estrella de los obstáculos (Pratyari tara).',
    '6': 'La Luna está en {nakshatra}, tu estrella del logro (Sadhana tara).',
    '7': 'La Luna está en {nakshatra}, tu estrella de la pausa (Naidhana tara).',
    '8': 'La Luna está en {nakshatra}, tu estrella amiga (Mitra tara).',
    '9': 'La Luna está en {nakshatra}, tu estrella más amiga (Parama Mitra tara).',
  },
  chandra: {
    '1': 'La Luna vuelve a estar en {sign}, tu signo lunar, y eso te da estabilidad.',
    '2': 'La Luna está en {sign}, la casa 2 desde tu signo lunar, y apoya poco.',
    '3': 'La Luna está en {sign}, la casa 3 desde tu signo lunar, y da valor.',
    '4': 'La Luna está en {sign}, la casa 4 desde tu signo lunar, y agita el ánimo.',
    '5': 'La Luna está en {sign}, la casa 5 desde tu signo lunar, y dispersa la atención.',
    '6': 'La Luna está en {sign}, la casa 6 desde tu signo lunar, y ayuda a resolver problemas.',
    '7': 'La Luna está en {sign}, la casa 7 desde tu signo lunar, y trae buena voluntad.',
    '8': 'La Luna está en {sign}, la casa 8 desde tu signo lunar: es su pausa mensual (chandrashtama).',
    '9': 'La Luna está en {sign}, la casa 9 desde tu signo lunar, y demora los resultados.',
    '10': 'La Luna está en {sign}, la casa 10 desde tu signo lunar, y ayuda a terminar cosas.',
    '11': 'La Luna está en {sign}, la casa 11 desde tu signo lunar, su lugar más generoso.',
    '12': 'La Luna está en {sign}, la casa 12 desde tu signo lunar, y baja la energía.',
  },
  ended: {
    transit: {
      helps: '{planet} ya no ayuda desde {sign}.',
      hinders: '{planet} ya no presiona desde {sign}.',
    },
    vedha: '{otherPlanet} ya no bloquea {planet:a}.',
    relief: '{otherPlanet} ya no alivia la presión {planet:de}.',
    period: {
      helps: 'Ha terminado un periodo propicio {planet:de}.',
      hinders: 'Ha terminado un periodo exigente {planet:de}.',
    },
    tara: {
      helps: 'La Luna ha dejado {nakshatra}, una estrella favorable para ti.',
      hinders: 'La Luna ha dejado {nakshatra}, una estrella exigente para ti.',
    },
  },
};
