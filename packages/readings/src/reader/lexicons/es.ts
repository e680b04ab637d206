import type { Lexicon } from './shape';

export const es: Lexicon = {};
