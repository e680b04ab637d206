import type { Instant, Nakshatra, Planet, Sign } from '@astro/contract';
import type { Interval, Sky } from '../sky/types';
import type { YOGA_KEYS } from './yogas/keys';

export interface Birth {
  /** With an unknown time, 12:00 on the birthplace's clock. */
  instant: Instant;
  utcOffsetSeconds: number;
  /** Degrees, north and east positive. */
  lat: number;
  lon: number;
  timeKnown: boolean;
}

/** The seven planets that rule signs: all but the nodes. */
export type Ruler = Exclude<Planet, 'rahu' | 'ketu'>;

export interface Ascendant {
  longitude: number;
  sign: Sign;
  degree: number;
}

/** Points for each sign, Aries to Pisces. */
export interface Ashtakavarga {
  bhinna: Record<Ruler, number[]>;
  sarva: number[];
}

export type YogaKey = (typeof YOGA_KEYS)[number];

export interface Yoga {
  key: YogaKey;
  planets: Planet[];
}

/** Plain data, so that it can be stored as JSON. What an unknown birth time omits is null. */
export interface BirthChart {
  birth: Birth;
  ayanamsa: number;
  ascendant: Ascendant | null;
  planets: Sky;
  ashtakavarga: Ashtakavarga | null;
  yogas: Yoga[];
  /** With an unknown time: each sign and nakshatra that the Moon was in during that day, in order. */
  moonRange: { signs: Sign[]; nakshatras: Nakshatra[] } | null;
}

export interface Period extends Interval {
  lord: Planet;
}

export type PeriodLevel = 'major' | 'sub' | 'subSub';

export type SaturnPhase = 'rising' | 'peak' | 'setting' | 'kantaka' | 'ashtama';

/** One unbroken stay of Saturn in a Sade Sati or Dhaiya house from the birth Moon. */
export interface SaturnInterval extends Interval {
  phase: SaturnPhase;
}
