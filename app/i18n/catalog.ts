import type { en } from './en';

/** A text that depends on `count`, in the language's own CLDR categories. */
interface Plural {
  one?: string;
  few?: string;
  many?: string;
  other: string;
}

// `other` alone would also match the lists of relations and genders.
type IsPlural = { one: string; other: string };

type Shape<T> = T extends string ? string : T extends IsPlural ? Plural : { [K in keyof T]: Shape<T[K]> };

type Paths<T> = {
  [K in keyof T & string]: T[K] extends string | IsPlural ? K : `${K}.${Paths<T[K]>}`;
}[keyof T & string];

/** What every language supplies: exactly the keys of English. */
export type Catalog = Shape<typeof en>;
export type TextKey = Paths<typeof en>;

/** `{name}` */
export const SLOT = /\{(\w+)\}/g;
