import type { Catalog } from './catalog';
import { en } from './en';

export const ta: Catalog = en;
