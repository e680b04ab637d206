import type { Colour, Dignity, Nakshatra, Planet, Sign, Sphere } from '../keys';

/** Names as they stand alone, in a list or on a tile. */
export interface Names {
  planets: Record<Planet, string>;
  /** What fits in a cell of the square chart. */
  planetsShort: Record<Planet, string>;
  signs: Record<Sign, string>;
  nakshatras: Record<Nakshatra, string>;
  dignities: Record<Dignity, string>;
  spheres: Record<Sphere, string>;
  /** The one-word label of each colour. */
  conditions: Record<Colour, string>;
}
