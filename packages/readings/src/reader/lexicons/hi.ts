import type { Lexicon } from './shape';

export const hi: Lexicon = {};
