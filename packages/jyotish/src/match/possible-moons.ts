import type { BirthChart } from '../chart/types';
import { placementAt } from '../sky/placement';
import type { Placement } from '../sky/types';

/** Half a pada. Nakshatras, signs and their halves all begin at its multiples, so such steps skip none. */
const STEP = 5 / 3;
/** From noon outwards. The Moon moves under 8° in half a day. */
const STEPS = [0, -1, 1, -2, 2, -3, 3, -4, 4, -5, 5];

/** Moons in one nakshatra and one half of a sign score alike. */
const classOf = ({ nakshatra, longitude }: Placement): string => `${nakshatra} ${Math.floor(longitude / 15)}`;

/** The chart's own Moon and, with an unknown time, one for each other way in which it may have scored that day. */
export function possibleMoons({ planets: { moon }, moonRange }: BirthChart): Placement[] {
  if (!moonRange) return [moon];
  const moons = STEPS.map((steps) => placementAt('moon', moon.longitude + steps * STEP)).filter(
    ({ sign, nakshatra }) => moonRange.signs.includes(sign) && moonRange.nakshatras.includes(nakshatra),
  );
  return [...new Map(moons.map((one) => [classOf(one), one])).values()];
}
