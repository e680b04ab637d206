import type { Lexicon } from './shape';

export const ru: Lexicon = {};
