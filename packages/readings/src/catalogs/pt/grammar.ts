import { HOUSES, NAMES, recordOf } from '@astro/contract';
import type { Grammar } from '../../grammar';

export const grammar: Grammar = {
  planets: { ...NAMES.pt.planets, sun: 'o Sol', moon: 'a Lua' },
  houses: recordOf(HOUSES, (house) => `casa ${house}`),
  spheres: {
    career: 'o trabalho',
    relationships: 'os relacionamentos',
    finance: 'o dinheiro',
    health: 'a saúde',
    family: 'a vida em família',
    education: 'o aprendizado',
    investment: 'os investimentos',
    sudden_events: 'os imprevistos',
  },
  sentenceGap: ' ',
  // "De" and "a" contract with the article: do Sol, à Lua.
  forms: {
    de: (term) => `de ${term}`.replace(/^de ([oa]) /, 'd$1 '),
    a: (term) => `a ${term}`.replace('a o ', 'ao ').replace(/^a a /, 'à '),
  },
};
