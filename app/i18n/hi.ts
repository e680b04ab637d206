import type { Catalog } from './catalog';
import { en } from './en';

export const hi: Catalog = en;
