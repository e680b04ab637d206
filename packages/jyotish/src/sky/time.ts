import { DAY_MS, type Instant } from '@astro/contract';
import tables from './data/tables.json';

export const DAYS_PER_CENTURY = 36_525;
export const J2000_JULIAN_DAY = 2_451_545;
const J2000 = Date.UTC(2000, 0, 1, 12);

/** Days of Universal Time since J2000. UTC is taken as UT1, which it follows within 0.9 s. */
export function daysSinceJ2000(instant: Instant): number {
  return (instant - J2000) / DAY_MS;
}

/** Seconds by which Terrestrial Time leads Universal Time. Beyond the yearly table its last value holds. */
function deltaT(year: number): number {
  const { firstYear, seconds } = tables.deltaT;
  const place = Math.min(Math.max(year - firstYear, 0), seconds.length - 1);
  const before = seconds[Math.floor(place)]!;
  return before + (seconds[Math.ceil(place)]! - before) * (place % 1);
}

/** Julian centuries of Terrestrial Time since J2000: the time that the theories of motion take. */
export function centuriesAt(instant: Instant): number {
  const days = daysSinceJ2000(instant);
  return (days + deltaT(2000 + days / 365.25) / 86_400) / DAYS_PER_CENTURY;
}
