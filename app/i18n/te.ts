import type { Catalog } from './catalog';
import { en } from './en';

export const te: Catalog = en;
