import type { Gender, House, Koota, Nakshatra, Planet, Sign } from '@astro/contract';
import type { BirthChart } from '../chart/types';

export interface MatchPerson {
  chart: BirthChart;
  gender: Gender | null;
}

/** The first person compared, and the second. */
export type MatchSide = 'base' | 'partner';

export interface KootaScore {
  koota: Koota;
  /** The raw score: a cancellation does not restore it. */
  points: number;
  maxPoints: number;
}

/** The factors whose low score is a dosha that other placements can cancel. */
export type Dosha = Extract<Koota, 'nadi' | 'bhakoot' | 'gana' | 'graha_maitri'>;
export type Cancellation = 'friendly_lords' | 'friendly_navamsa_lords' | 'opposite_signs' | 'distinct_moons';

export type ManglikReference = 'ascendant' | 'moon' | 'venus';

/** The planets whose touch on another chart helps. Mars helps only on the other's Venus. */
export type KindPlanet = Extract<Planet, 'sun' | 'moon' | 'mars' | 'mercury' | 'jupiter' | 'venus'>;
export type HardPlanet = Extract<Planet, 'saturn' | 'mars' | 'rahu'>;

/** `planet` is in the chart of `whose`; `otherPlanet` and `house` are in the other. */
export type Alignment =
  | { kind: 'cancelled'; dosha: Dosha; by: Cancellation }
  | { kind: 'manglik_shared' }
  | { kind: 'manglik_eased'; whose: MatchSide }
  | { kind: 'in_house'; whose: MatchSide; planet: KindPlanet; house: House }
  | {
      /** One sign; aspecting each other; aspecting one way; a trine; one navamsa sign. */
      kind: 'conjunct' | 'mutual_aspect' | 'aspect' | 'trine' | 'navamsa';
      whose: MatchSide;
      planet: KindPlanet;
      otherPlanet: KindPlanet;
    };

export type Caution =
  | { kind: 'dosha'; dosha: Dosha }
  | { kind: 'manglik'; whose: MatchSide; from: ManglikReference[] }
  | { kind: 'uncertain_moon'; whose: MatchSide; signs: Sign[]; nakshatras: Nakshatra[] }
  | { kind: 'on_moon'; whose: MatchSide; planet: HardPlanet };

export interface Comparison {
  /** In the traditional order. */
  kootas: KootaScore[];
  /** Out of 36. */
  points: number;
  /** The lowest and highest totals that unknown birth times allow. Both equal `points` when nothing is in doubt. */
  pointsRange: { lowest: number; highest: number };
  /** The genders did not say who is groom and who bride, so varna and gana are the mean of both directions. */
  averaged: boolean;
  /** Whose chart was cast for noon. */
  timeUnknown: MatchSide[];
  /** Where it is false, all that speaks of marriage or attraction is left out. */
  adults: boolean;
  /** Strongest first, five at most. */
  alignments: Alignment[];
  cautions: Caution[];
}

export const otherSide = (side: MatchSide): MatchSide => (side === 'base' ? 'partner' : 'base');
