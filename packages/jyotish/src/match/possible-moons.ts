import type { BirthChart } from '../chart/types';
import { placementAt } from '../sky/placement';
import type { Placement } from '../sky/types';

/** Half a pada: shorter than any stretch of one sign and nakshatra, so such steps skip none. */
const STEP = 5 / 3;
/** The Moon moves under 8° in half a day. */
const STEPS = [0, -1, 1, -2, 2, -3, 3, -4, 4, -5, 5];

/** One Moon for each sign and nakshatra that the birth allows: the chart's own, and more with an unknown time. */
export function possibleMoons({ planets: { moon }, moonRange }: BirthChart): Placement[] {
  if (!moonRange) return [moon];
  return STEPS.map((steps) => placementAt('moon', moon.longitude + steps * STEP))
    .filter(
      ({ sign, nakshatra }) => moonRange.signs.includes(sign) && moonRange.nakshatras.includes(nakshatra),
    )
    .filter(
      (one, at, all) =>
        at === all.findIndex(({ sign, nakshatra }) => sign === one.sign && nakshatra === one.nakshatra),
    );
}
