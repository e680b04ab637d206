import type {
  Colour,
  Goal,
  House,
  Instant,
  LocalDate,
  Nakshatra,
  Planet,
  Sign,
  Span,
  Sphere,
  Topic,
} from '@astro/contract';
import type { PeriodLevel, SaturnPhase } from '../chart/types';

export type Tara = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9;

/** What can be true of a chart under a day's sky. */
export type Fact =
  /** A planet that stands for the sphere transits `house`, counted from the birth Moon, and nothing cancels it. */
  | { kind: 'gochara'; planet: Planet; sign: Sign; house: House }
  /** The same in a good house, but blocked by the planet `by`. It always hinders, a little. */
  | { kind: 'vedha'; planet: Planet; sign: Sign; house: House; by: Planet }
  /** The same in a hard house, but relieved by the planet `by`. It always helps, a little. */
  | { kind: 'relief'; planet: Planet; sign: Sign; house: House; by: Planet }
  /** A planet passes through one of the sphere's houses, from the ascendant. `points` is its ashtakavarga there, 0–8; the nodes have none. */
  | { kind: 'occupation'; planet: Planet; sign: Sign; house: House; points: number | null }
  /** From `sign`, a planet aspects one of the sphere's houses. `points` is its ashtakavarga in that house. */
  | { kind: 'aspect'; planet: Planet; sign: Sign; house: House; points: number }
  /** A running period's lord rules or, at birth, occupies one of the sphere's houses, or stands for the sphere (no house). */
  | {
      kind: 'period';
      planet: Planet;
      level: PeriodLevel;
      tie: 'rules' | 'occupies' | 'signifies';
      house: House | null;
    }
  /** The day's nakshatra, counted from the birth nakshatra. */
  | { kind: 'tara'; planet: 'moon'; nakshatra: Nakshatra; tara: Tara }
  /** The Moon's house from the birth Moon. */
  | { kind: 'chandra'; planet: 'moon'; sign: Sign; house: House };

/**
 * A fact, what it does to one sphere, and the days on whose noon it holds (for a gochara, the whole stay in the sign).
 * A positive weight helps; none is zero.
 */
export type Finding = Fact & Span & { sphere: Sphere; weight: number };

/**
 * What moved a colour since yesterday. A finding that `began` holds today, did not yesterday, and points the way the
 * colour moved. One that `ended` held yesterday, does not today, and pointed the other way.
 */
export interface Shift {
  direction: 'better' | 'worse';
  how: 'began' | 'ended';
  finding: Finding;
}

export interface SphereReading {
  sphere: Sphere;
  score: number;
  colour: Colour;
  prevColour: Colour;
  /** Strongest first; never empty. A green day has one that helps, and a red day one that hinders. */
  findings: Finding[];
  /** Null when the colour is yesterday's. */
  shift: Shift | null;
  /** The last day of this run of the colour, looking at most a year ahead. */
  holdsUntil: LocalDate;
}

/** A run of days with their mean score, and the colour of that mean. */
export interface Stretch extends Span {
  score: number;
  colour: Colour;
}

/** Where a planet stands for one chart. */
export interface Standing {
  sign: Sign;
  degree: number;
  /** From the ascendant; null with an unknown birth time. */
  house: House | null;
  houseFromMoon: House;
  /** Whether that house from the Moon is one of the planet's good ones. */
  favourable: boolean;
  /** The dates, in the forecast's zone, of the ingresses into and out of the sign. */
  entered: LocalDate;
  movesOn: LocalDate;
}

/** A planet at noon. */
export interface TransitReading extends Standing {
  planet: Planet;
  retrograde: boolean;
  /** The planet that blocks a favourable transit or relieves a hard one. */
  offsetBy: Planet | null;
  /** Set when the planet changes sign during the date. */
  change: { at: Instant; before: Standing; after: Standing } | null;
}

export interface DatedPeriod extends Span {
  lord: Planet;
}

/** The chapter that a date lies in. Its span contains the date, and everything in it holds throughout the span. */
export interface Theme extends Span {
  major: DatedPeriod;
  sub: DatedPeriod;
  subSub: DatedPeriod;
  jupiter: Standing;
  saturn: Standing;
  saturnPhase: SaturnPhase | null;
}

/** What an alert rule watches. `topic` is read for a custom goal; `general` is a favourable run. */
export interface Watch {
  goal: Goal;
  topic: Topic | null;
}
