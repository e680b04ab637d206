import { DAY_MS } from '@astro/contract';
import fc from 'fast-check';
import type { Birth } from '../src/chart/types';

const EARLIEST = Date.UTC(1900, 0, 2);
const LATEST = Date.UTC(2026, 11, 30);

/** A birth from 1900 to 2026 at an inhabited latitude. One in five has an unknown time, and so is at local noon. */
export const anyBirth: fc.Arbitrary<Birth> = fc
  .record({
    minute: fc.integer({ min: EARLIEST / 60_000, max: LATEST / 60_000 }),
    lat: fc.integer({ min: -5500, max: 7800 }).map((hundredths) => hundredths / 100),
    lon: fc.integer({ min: -18_000, max: 18_000 }).map((hundredths) => hundredths / 100),
    timeKnown: fc.constantFrom(true, true, true, true, false),
  })
  .map(({ minute, lat, lon, timeKnown }) => {
    const utcOffsetSeconds = Math.round(lon / 7.5) * 1800 || 0;
    const exact = minute * 60_000;
    const noon = (Math.floor(exact / DAY_MS) + 0.5) * DAY_MS - utcOffsetSeconds * 1000;
    return { instant: timeKnown ? exact : noon, utcOffsetSeconds, lat, lon, timeKnown };
  });

/** The same evenly spread births for the same seed. */
export function seededBirths(count: number, seed: number): Birth[] {
  return fc.sample(fc.noBias(anyBirth), { numRuns: count, seed });
}

/** A birth with a known time, from an ISO time with its offset, such as `2000-04-28T05:50:00-04:00`. */
export function birthAt(time: string, lat = 0, lon = 0): Birth {
  const instant = Date.parse(time);
  const utcOffsetSeconds = (Date.parse(`${time.slice(0, 19)}Z`) - instant) / 1000;
  return { instant, utcOffsetSeconds, lat, lon, timeKnown: true };
}
