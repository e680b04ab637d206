import type { Lexicon } from './shape';

export const ml: Lexicon = {};
