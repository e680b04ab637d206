import { HOUSES, NAMES, recordOf } from '@astro/contract';
import type { Grammar } from '../../grammar';

const { planets } = NAMES.fr;

export const grammar: Grammar = {
  planets: { ...planets, sun: 'le Soleil', moon: 'la Lune' },
  houses: recordOf(HOUSES, (house) => `${house}${house === 1 ? 're' : 'e'} maison`),
  spheres: {
    career: 'la carrière',
    relationships: 'les relations',
    finance: 'les finances',
    health: 'la santé',
    family: 'la vie de famille',
    education: 'les études',
    investment: 'les placements',
    sudden_events: 'les imprévus',
  },
  sentenceGap: ' ',
  forms: {
    of: (name, planet) => (planet === 'sun' ? 'du Soleil' : `de ${name}`),
    // Agrees with "signe".
    nth: (_, house) => (house === '1' ? '1er' : `${house}e`),
    // Intl prints "1 mars" for "1er mars".
    day: (date) => date.replace(/^1(?=\s)/, '1er'),
  },
};
