import type { Lexicon } from './shape';

export const fr: Lexicon = {};
