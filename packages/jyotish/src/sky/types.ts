import type { Dignity, Instant, Nakshatra, Planet, Sign } from '@astro/contract';

export interface Placement {
  planet: Planet;
  /** Sidereal (Lahiri), geocentric and apparent, in degrees from 0 up to 360. */
  longitude: number;
  sign: Sign;
  /** Degrees within the sign. */
  degree: number;
  nakshatra: Nakshatra;
  pada: number;
  navamsa: Sign;
  /** Always true of the mean nodes. */
  retrograde: boolean;
  dignity: Dignity;
  combust: boolean;
}

export type Sky = Record<Planet, Placement>;

export interface Ingress {
  type: 'ingress';
  planet: Planet;
  at: Instant;
  from: Sign;
  to: Sign;
}

export interface Station {
  type: 'station';
  planet: Planet;
  at: Instant;
  turns: 'retrograde' | 'direct';
}

export type SkyEvent = Ingress | Station;

/** A stretch of time that includes its start and excludes its end. */
export interface Interval {
  start: Instant;
  end: Instant;
}

/** A planet's unbroken time in one sign. */
export interface Stay extends Interval {
  sign: Sign;
}
