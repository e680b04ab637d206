import { DAY_MS, type Instant } from '@astro/contract';
import { ascendantAt } from '../sky/ascendant';
import { ayanamsaAt, longitudeAt } from '../sky/ephemeris';
import { skyAt } from '../sky/placement';
import { nakshatraAt, signAt } from '../sky/zodiac';
import { ashtakavargaOf } from './ashtakavarga';
import type { Ascendant, Birth, BirthChart } from './types';
import { findYogas } from './yogas';

function ascendantOf({ instant, lat, lon }: Birth): Ascendant {
  const longitude = ascendantAt(instant, lat, lon);
  return { longitude, sign: signAt(longitude), degree: longitude % 30 };
}

/** The Moon takes over 20 hours to cross a nakshatra, so noon and the day's two ends miss none. */
function moonRangeAround(noon: Instant, noonLongitude: number): BirthChart['moonRange'] {
  const path = [
    longitudeAt('moon', noon - DAY_MS / 2),
    noonLongitude,
    longitudeAt('moon', noon + DAY_MS / 2 - 1),
  ];
  return { signs: [...new Set(path.map(signAt))], nakshatras: [...new Set(path.map(nakshatraAt))] };
}

export function castChart(birth: Birth): BirthChart {
  if (!(Number.isFinite(birth.instant) && Math.abs(birth.lat) <= 90 && Math.abs(birth.lon) <= 180)) {
    throw new RangeError('A birth needs an instant, a latitude within ±90° and a longitude within ±180°');
  }
  const planets = skyAt(birth.instant);
  const ascendant = birth.timeKnown ? ascendantOf(birth) : null;
  return {
    birth,
    ayanamsa: ayanamsaAt(birth.instant),
    ascendant,
    planets,
    ashtakavarga: ascendant && ashtakavargaOf(planets, ascendant.sign),
    yogas: findYogas(planets, ascendant?.sign ?? null),
    moonRange: birth.timeKnown ? null : moonRangeAround(birth.instant, planets.moon.longitude),
  };
}
