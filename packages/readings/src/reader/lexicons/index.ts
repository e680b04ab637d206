import type { Language } from '@astro/contract';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { hiLatn } from './hi-Latn';
import { ja } from './ja';
import { kn } from './kn';
import { ml } from './ml';
import { pt } from './pt';
import { ru } from './ru';
import type { Lexicon } from './shape';
import { ta } from './ta';
import { te } from './te';
import { zh } from './zh';

/** The languages that questions come in: the app's, and Hindi in Latin letters. */
export type QuestionLanguage = Language | 'hi-Latn';

// prettier-ignore
export const LEXICONS: Record<QuestionLanguage, Lexicon> = {
  en, hi, ta, te, kn, ml, es, pt, de, fr, zh, ja, ru, 'hi-Latn': hiLatn,
};
