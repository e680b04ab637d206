import { remembering } from '@astro/contract';

/** `{name}` or `{name:form}`. */
export const SLOT = /\{(\w+)(?::(\w+))?\}/g;

const TERM_KINDS = ['planet', 'sign', 'house', 'sphere', 'nakshatra', 'date'] as const;
export type TermKind = (typeof TERM_KINDS)[number];

/**
 * A slot's name ends in what it holds: `planet` and `otherPlanet` a planet's key, `toDate` a date, `planets` a list of
 * keys. Any other slot holds a number or finished text.
 */
export const kindOfSlot = remembering((name: string): TermKind | null => {
  const singular = name.toLowerCase().replace(/s$/, '');
  return TERM_KINDS.find((kind) => singular.endsWith(kind)) ?? null;
});

export type SlotValue = string | number | readonly (string | number)[];
export type Slots = Readonly<Record<string, SlotValue>>;
