import type { Lexicon } from './shape';

export const kn: Lexicon = {};
