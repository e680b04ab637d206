/** `{name}` or `{name:form}`. */
export const SLOT = /\{(\w+)(?::(\w+))?\}/g;

const TERM_KINDS = ['planet', 'sign', 'house', 'sphere', 'nakshatra', 'date'] as const;
export type TermKind = (typeof TERM_KINDS)[number];

/**
 * A slot's name ends in what it holds: `planet` and `otherPlanet` a planet's key, `toDate` a date, `planets` a list of
 * keys. Any other slot holds a number or finished text.
 */
export function kindOfSlot(name: string): TermKind | undefined {
  const singular = name.toLowerCase().replace(/s$/, '');
  return TERM_KINDS.find((kind) => singular.endsWith(kind));
}

export type SlotValue = string | number | readonly (string | number)[];
export type Slots = Readonly<Record<string, SlotValue>>;
