import { HOUSES, NAMES, recordOf } from '@astro/contract';
import type { Grammar } from '../../grammar';

export const grammar: Grammar = {
  planets: NAMES.ja.planets,
  houses: recordOf(HOUSES, (house) => `第${house}ハウス`),
  spheres: NAMES.ja.spheres,
  sentenceGap: '',
  forms: {},
};
