import { PLANETS, recordOf, SIGNS, type Planet, type Sign } from '@astro/contract';
import { placementAt, type Sky } from '../src/sky';

/** A made-up sky. A planet given by its sign stands 10° into it; a number is a longitude. */
export function skyWith(places: Record<Planet, Sign | number>): Sky {
  const longitudeOf = (place: Sign | number) =>
    typeof place === 'number' ? place : SIGNS.indexOf(place) * 30 + 10;
  return recordOf(PLANETS, (planet) =>
    placementAt(planet, longitudeOf(places[planet]), { sunLongitude: longitudeOf(places.sun) }),
  );
}
