import type { Instant } from '@astro/contract';
import { meanObliquity, nutation } from 'astronomia/nutation';
import { DEGREES_PER_ARCSECOND, normalise, RADIANS_PER_DEGREE } from './angles';
import { ayanamsaAt } from './ephemeris';
import { centuriesAt, daysSinceJ2000, J2000_JULIAN_DAY } from './time';

/** Greenwich mean sidereal time in degrees, by IAU 2006. astronomia's 1982 formula is 0.3″ off by 1900. */
function meanSiderealTime(instant: Instant): number {
  const centuries = centuriesAt(instant);
  const turns = 0.779057273264 + 1.0027378119113546 * daysSinceJ2000(instant);
  return (
    360 * (turns % 1) + (0.014506 + (4612.156534 + 1.3915817 * centuries) * centuries) * DEGREES_PER_ARCSECOND
  );
}

/** The sidereal longitude at which the ecliptic crosses the eastern horizon. Degrees, north and east positive. */
export function ascendantAt(instant: Instant, lat: number, lon: number): number {
  // Nutation and obliquity change too slowly for Delta-T to matter.
  const julianDay = J2000_JULIAN_DAY + daysSinceJ2000(instant);
  const [inLongitude = 0, inObliquity = 0] = nutation(julianDay);
  const obliquity = meanObliquity(julianDay) + inObliquity;
  const meanMeridian = meanSiderealTime(instant) + lon;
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
