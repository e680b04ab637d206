import type { Relation } from '@astro/contract';

/** Whom a reading is about. */
export interface Subject {
  name: string;
  relation: Relation;
  age: number;
}
