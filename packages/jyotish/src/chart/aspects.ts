import type { House, Planet, Sign } from '@astro/contract';
import { signOfHouse } from '../sky/zodiac';

/** Full aspects, counted from the planet (Brihat Parashara Hora Shastra 26). The nodes' are disputed, so left out. */
const ASPECTED_HOUSES: Record<Planet, House[]> = {
  sun: [7],
  moon: [7],
  mars: [4, 7, 8],
  mercury: [7],
  jupiter: [5, 7, 9],
  venus: [7],
  saturn: [3, 7, 10],
  rahu: [],
  ketu: [],
};

/** The signs that a planet aspects while it stands in `sign`. */
export function aspectedSigns(planet: Planet, sign: Sign): Sign[] {
  return ASPECTED_HOUSES[planet].map((house) => signOfHouse(sign, house));
}
