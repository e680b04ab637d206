import type { Sign } from '@astro/contract';
import type { Sky } from '../../sky/types';
import type { Yoga, YogaKey } from '../types';
import { FROM_ASCENDANT } from './from-ascendant';
import { FROM_PLANETS } from './from-planets';
import { YOGA_KEYS } from './keys';
import { Houses, type Formations, type YogaRule } from './terms';

/** A chart's favourable yogas, most important first. Without an ascendant, only those that need none. */
export function findYogas(sky: Sky, ascendant: Sign | null): Yoga[] {
  const found = new Map<string, Formations>();

  // A table lists a greater yoga before those that it subsumes.
  function search<View>(rules: Partial<Record<YogaKey, YogaRule<View>>>, view: View): void {
    for (const [key, { find, subsumedBy }] of Object.entries(rules)) {
      const greater = (subsumedBy && found.get(subsumedBy)) ?? [];
      const formations = find(view).filter(
        (planets) => !greater.some((whole) => planets.every((planet) => whole.includes(planet))),
      );
      if (formations.length > 0) found.set(key, formations);
    }
  }

  search(FROM_PLANETS, sky);
  if (ascendant) search(FROM_ASCENDANT, new Houses(sky, ascendant));
  return YOGA_KEYS.filter((key) => found.has(key)).map((key) => ({
    key,
    planets: [...new Set(found.get(key)?.flat())],
  }));
}
