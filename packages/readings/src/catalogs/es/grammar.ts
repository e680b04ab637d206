import { HOUSES, NAMES, recordOf } from '@astro/contract';
import type { Grammar } from '../../grammar';

export const grammar: Grammar = {
  planets: { ...NAMES.es.planets, sun: 'el Sol', moon: 'la Luna' },
  houses: recordOf(HOUSES, (house) => `casa ${house}`),
  spheres: {
    career: 'el trabajo',
    relationships: 'las relaciones',
    finance: 'el dinero',
    health: 'la salud',
    family: 'la vida familiar',
    education: 'el aprendizaje',
    investment: 'las inversiones',
    sudden_events: 'los imprevistos',
  },
  sentenceGap: ' ',
  // "De" and "a" contract with "el": del Sol, al Sol.
  forms: {
    de: (term) => `de ${term}`.replace('de el ', 'del '),
    a: (term) => `a ${term}`.replace('a el ', 'al '),
  },
};
