import type { Lexicon } from './shape';

export const ta: Lexicon = {};
