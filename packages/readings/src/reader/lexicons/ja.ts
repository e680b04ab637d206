import type { Lexicon } from './shape';

export const ja: Lexicon = {};
