import type { Instant } from '@astro/contract';
import { meanObliquity, nutation } from 'astronomia/nutation';
import { mean as meanSiderealSeconds } from 'astronomia/sidereal';
import { normalise, RADIANS_PER_DEGREE } from './angles';
import { ayanamsaAt } from './ephemeris';
import { daysSinceJ2000, J2000_JULIAN_DAY } from './time';

const SIDEREAL_SECONDS_PER_DEGREE = 240;

/** The sidereal longitude at which the ecliptic crosses the eastern horizon. Degrees, north and east positive. */
export function ascendantAt(instant: Instant, lat: number, lon: number): number {
  // Nutation and obliquity change too slowly for Delta-T to matter.
  const julianDay = J2000_JULIAN_DAY + daysSinceJ2000(instant);
  const [inLongitude = 0, inObliquity = 0] = nutation(julianDay);
  const obliquity = meanObliquity(julianDay) + inObliquity;
  const meanMeridian = meanSiderealSeconds(julianDay) / SIDEREAL_SECONDS_PER_DEGREE + lon;
  const meridian = meanMeridian * RADIANS_PER_DEGREE + inLongitude * Math.cos(obliquity);

  const crossing = Math.atan2(
    Math.cos(meridian),
    -Math.sin(meridian) * Math.cos(obliquity) - Math.tan(lat * RADIANS_PER_DEGREE) * Math.sin(obliquity),
  );
  // Inside the polar circles that crossing is the western one for part of each day.
  const eastward =
    Math.sin(crossing) * Math.cos(obliquity) * Math.cos(meridian) - Math.cos(crossing) * Math.sin(meridian);
  const rising = eastward < 0 ? crossing + Math.PI : crossing;
  return normalise((rising - inLongitude) / RADIANS_PER_DEGREE - ayanamsaAt(instant));
}
