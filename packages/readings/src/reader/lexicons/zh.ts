import type { Lexicon } from './shape';

export const zh: Lexicon = {};
