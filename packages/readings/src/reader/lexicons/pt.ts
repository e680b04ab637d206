import type { Lexicon } from './shape';

export const pt: Lexicon = {};
