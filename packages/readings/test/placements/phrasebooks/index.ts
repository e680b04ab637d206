import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { ja } from './ja';
import { kn } from './kn';
import { ml } from './ml';
import { pt } from './pt';
import { ru } from './ru';
import { ta } from './ta';
import { te } from './te';
import { zh } from './zh';

export const PHRASEBOOKS = { en, hi, ta, te, kn, ml, es, pt, de, fr, zh, ja, ru };
