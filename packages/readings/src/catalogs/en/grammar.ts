import { NAMES } from '@astro/contract';
import type { Grammar } from '../../grammar';

export const grammar: Grammar = {
  planets: { ...NAMES.en.planets, sun: 'the Sun', moon: 'the Moon' },
  houses: {
    1: '1st house',
    2: '2nd house',
    3: '3rd house',
    4: '4th house',
    5: '5th house',
    6: '6th house',
    7: '7th house',
    8: '8th house',
    9: '9th house',
    10: '10th house',
    11: '11th house',
    12: '12th house',
  },
  spheres: {
    career: 'career',
    relationships: 'relationships',
    finance: 'money',
    health: 'health',
    family: 'family life',
    education: 'learning',
    investment: 'investments',
    sudden_events: 'the unexpected',
  },
  sentenceGap: ' ',
  forms: {
    bare: NAMES.en.planets,
    nth: (house) => house.replace(' house', ''),
  },
};
