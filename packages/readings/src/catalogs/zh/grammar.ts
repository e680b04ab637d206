import { HOUSES, NAMES, recordOf } from '@astro/contract';
import type { Grammar } from '../../grammar';

export const grammar: Grammar = {
  planets: NAMES.zh.planets,
  houses: recordOf(HOUSES, (house) => `第${house}宫`),
  spheres: NAMES.zh.spheres,
  sentenceGap: '',
  forms: {},
};
