import type { Lexicon } from './shape';

export const te: Lexicon = {};
