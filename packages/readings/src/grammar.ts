import type { House, Planet, Sphere } from '@astro/contract';

/**
 * An inflection, asked for as `{planet:name}`. A table maps each key of the slot's kind (`saturn`, `aries`, `7`) to
 * its form. A function gets the plain wording and the key, which suits regular endings, dates and plurals.
 */
export type Form = Record<string, string> | ((plain: string, key: string) => string);

/** How a language words the terms that fill slots, inside a sentence. Signs and nakshatras use their names. */
export interface Grammar {
  planets: Record<Planet, string>;
  houses: Record<House, string>;
  spheres: Record<Sphere, string>;
  /** What stands between two sentences: a space, or nothing in Chinese and Japanese. */
  sentenceGap: string;
  forms: Record<string, Form>;
}
