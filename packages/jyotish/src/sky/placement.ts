import { PLANETS, recordOf, SIGNS, type Instant, type Planet } from '@astro/contract';
import { arcBetween, normalise } from './angles';
import { dignityOf } from './dignity';
import { positionsAt } from './ephemeris';
import type { Placement, Sky } from './types';
import { nakshatraAt, partOf, signAt } from './zodiac';

/** Degrees from the Sun within which a planet is combust. The nodes never are. */
const COMBUSTION_ORBS: Partial<Record<Planet, { direct: number; retrograde: number }>> = {
  moon: { direct: 12, retrograde: 12 },
  mars: { direct: 17, retrograde: 17 },
  mercury: { direct: 14, retrograde: 12 },
  jupiter: { direct: 11, retrograde: 11 },
  venus: { direct: 10, retrograde: 8 },
  saturn: { direct: 15, retrograde: 15 },
};

interface Circumstances {
  /** By default only the nodes are. */
  retrograde?: boolean;
  /** Without it, the planet is not combust. */
  sunLongitude?: number;
}

/** All that follows from a sidereal longitude. */
export function placementAt(
  planet: Planet,
  degrees: number,
  { retrograde = planet === 'rahu' || planet === 'ketu', sunLongitude }: Circumstances = {},
): Placement {
  const longitude = normalise(degrees);
  const sign = signAt(longitude);
  const degree = longitude % 30;
  // A pada and a navamsa are the same 108th of the zodiac.
  const quarter = partOf(longitude, 108);
  const orb = COMBUSTION_ORBS[planet]?.[retrograde ? 'retrograde' : 'direct'];
  return {
    planet,
    longitude,
    sign,
    degree,
    nakshatra: nakshatraAt(longitude),
    pada: (quarter % 4) + 1,
    navamsa: SIGNS[quarter % 12]!,
    retrograde,
    dignity: dignityOf(planet, sign, degree),
    combust:
      orb !== undefined && sunLongitude !== undefined && Math.abs(arcBetween(sunLongitude, longitude)) <= orb,
  };
}

export function skyAt(instant: Instant): Sky {
  const positionOf = positionsAt(instant);
  const sunLongitude = positionOf('sun').longitude;
  return recordOf(PLANETS, (planet) => {
    const { longitude, retrograde } = positionOf(planet);
    return placementAt(planet, longitude, { retrograde, sunLongitude });
  });
}
