import {
  dateOfDay,
  dayNumber,
  dateInZone,
  noonInZone,
  type Instant,
  type Planet,
  type Span,
} from '@astro/contract';
import { skyAt, stayAround, type Sky } from '../sky';

/** A date's noon in a zone, and the sky then. It is computed once, for everyone in that zone. */
export interface Noon {
  instant: Instant;
  sky: Sky;
  /** What `datesInSign` has found. */
  stays: Partial<Record<Planet, Span>>;
}

// A year ahead in some forty zones. Past that the almanac starts afresh, which costs time but no accuracy.
const MOST_NOONS = 16_000;

const noonsByZone = new Map<string, Map<number, Noon>>();
const skies = new Map<Instant, Sky>();
let noonCount = 0;

export function noonOf(zone: string, day: number): Noon {
  const known = noonsByZone.get(zone)?.get(day);
  if (known) return known;

  if (++noonCount > MOST_NOONS) {
    noonsByZone.clear();
    skies.clear();
    noonCount = 1;
  }
  const instant = noonInZone(dateOfDay(day), zone);
  const noon = { instant, sky: skies.get(instant) ?? skyAt(instant), stays: {} };
  skies.set(instant, noon.sky);
  noonsByZone.set(zone, (noonsByZone.get(zone) ?? new Map<number, Noon>()).set(day, noon));
  return noon;
}

/** The dates around `day` on whose noon the planet is in the same sign. */
export function datesInSign(zone: string, day: number, planet: Planet): Span {
  const { instant: noon, stays } = noonOf(zone, day);
  const known = stays[planet];
  if (known) return known;

  const { start, end } = stayAround(planet, noon);
  const firstNoonFrom = (instant: Instant): number => {
    const itsDay = dayNumber(dateInZone(instant, zone));
    return noonInZone(dateOfDay(itsDay), zone) >= instant ? itsDay : itsDay + 1;
  };
  const from = dateOfDay(Math.min(day, firstNoonFrom(start)));
  return (stays[planet] = { from, to: dateOfDay(Math.max(day, firstNoonFrom(end) - 1)) });
}
