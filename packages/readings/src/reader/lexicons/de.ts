import type { Lexicon } from './shape';

export const de: Lexicon = {};
