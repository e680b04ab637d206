import type { Dignity, House, Planet, Sphere } from '@astro/contract';
import type { PeriodLevel } from '../chart';
import type { Tara } from './types';

// Which facts count, and in which direction, is classical. How much each counts is ours: `npm run calibrate`
// shows what these numbers do to the share of each colour.

export interface SphereRule {
  /** From the ascendant, the main one first. */
  houses: House[];
  /** The planets that stand for the sphere, the main one first. */
  significators: Planet[];
  /** How strongly the sphere feels the day's tarabala and chandrabala. */
  tara: number;
  chandra: number;
  /** The sums below which a day is red and from which it is green. */
  bounds: Bounds;
  /** The same with an unknown birth time, when no house counts. */
  moonOnlyBounds: Bounds;
}
type Bounds = [red: number, green: number];

// prettier-ignore
export const SPHERE_RULES: Record<Sphere, SphereRule> = {
  career:        { houses: [10, 6], significators: ['saturn', 'sun'],      tara: 1.0, chandra: 0.9, bounds: [-1.35, 1.07], moonOnlyBounds: [-1.27, 0.25] },
  relationships: { houses: [7, 5],  significators: ['venus', 'jupiter'],   tara: 1.1, chandra: 1.4, bounds: [-2.04, 0.91], moonOnlyBounds: [-1.24, 1.11] },
  finance:       { houses: [2, 11], significators: ['jupiter', 'venus'],   tara: 1.0, chandra: 0.9, bounds: [-1.78, 0.98], moonOnlyBounds: [-1.27, 0.66] },
  health:        { houses: [1, 6],  significators: ['sun', 'mars'],        tara: 0.9, chandra: 1.1, bounds: [-1.55, 0.88], moonOnlyBounds: [-1.28, 0.20] },
  // The Moon's own transit is this sphere's chandrabala.
  family:        { houses: [4, 2],  significators: ['moon', 'venus'],      tara: 0.5, chandra: 0.0, bounds: [-1.46, 0.90], moonOnlyBounds: [-0.86, 0.76] },
  education:     { houses: [5, 9],  significators: ['mercury', 'jupiter'], tara: 1.1, chandra: 0.8, bounds: [-2.20, 0.48], moonOnlyBounds: [-1.35, 0.52] },
  investment:    { houses: [11, 5], significators: ['mercury', 'rahu'],    tara: 1.1, chandra: 0.7, bounds: [-1.48, 1.09], moonOnlyBounds: [-1.21, 0.45] },
  sudden_events: { houses: [8, 12], significators: ['mars', 'ketu'],       tara: 0.9, chandra: 0.9, bounds: [-2.28, 0.05], moonOnlyBounds: [-0.84, 0.09] },
};

export const WEIGHTS = {
  /** The share of a sphere's first and second significator, and of its first and second house. */
  significatorShares: [1, 0.55],
  houseShares: [1, 0.65],

  /**
   * `good` and `hard` weigh a significator's transit from the Moon. A planet with few good houses gives much in them
   * and takes little elsewhere, so that it evens out over its round. `presence` scales what it does to a house.
   */
  planets: {
    sun: { good: 2.2, hard: -0.8, presence: 0.9 },
    moon: { good: 1.3, hard: -0.8, presence: 0.6 },
    mars: { good: 2.6, hard: -0.45, presence: 0.9 },
    mercury: { good: 1.8, hard: -1.1, presence: 0.8 },
    jupiter: { good: 1.8, hard: -0.9, presence: 0.9 },
    venus: { good: 1.4, hard: -1.8, presence: 0.8 },
    saturn: { good: 2.2, hard: -0.5, presence: 0.9 },
    rahu: { good: 2.2, hard: -0.35, presence: 0.5 },
    ketu: { good: 2.2, hard: -0.35, presence: 0.5 },
  } satisfies Record<Planet, { good: number; hard: number; presence: number }>,
  /** A hard transit counts more in these houses from the Moon. */
  hardestHouses: { 8: 1.5, 12: 1.25 } as Partial<Record<House, number>>,
  /** Saturn's instead counts more during Sade Sati and the two Dhaiyas. */
  saturnPhase: 1.6,
  /** A planet well placed at birth gives more in its good transits and takes less in its hard ones. */
  birthCondition: 0.4,
  /** What is left of a transit that another planet cancels. */
  vedha: -0.1,
  relief: 0.1,

  /** For each ashtakavarga point above or below four. */
  occupationPoint: 0.8,
  aspectPoint: 0.33,
  /** The nodes have no points. They help in the growing houses and hinder elsewhere. */
  growingHouses: [3, 6, 10, 11] as House[],

  /** A period's weight is its level × its tie to the sphere × its lord's condition at birth. */
  periodLevel: { major: 0.6, sub: 0.7, subSub: 0.4 } satisfies Record<PeriodLevel, number>,
  periodTie: { rules: 1.2, occupies: 1, signifies: 1.8 },
  dignity: {
    exalted: 1,
    moolatrikona: 0.9,
    own: 0.8,
    friend: 0.4,
    neutral: 0.1,
    enemy: -0.5,
    debilitated: -1,
  } satisfies Record<Dignity, number>,
  birthHouse: {
    1: 0.3,
    4: 0.3,
    5: 0.3,
    6: -0.6,
    7: 0.3,
    8: -0.6,
    9: 0.3,
    10: 0.3,
    11: 0.3,
    12: -0.6,
  } as Partial<Record<House, number>>,
  combust: -0.3,

  tara: { 1: -0.1, 2: 0.3, 3: -0.4, 4: 0.25, 5: -0.3, 6: 0.3, 7: -0.45, 8: 0.25, 9: 0.3 } satisfies Record<
    Tara,
    number
  >,
  /** A hard tara softens in the second and third round of nine (B. V. Raman). */
  taraRound: [1, 0.5, 0.25],
  /** The 2nd, 5th and 9th are middling. */
  chandra: { 1: 0.3, 3: 0.3, 4: -0.3, 6: 0.3, 7: 0.3, 8: -0.55, 10: 0.3, 11: 0.35, 12: -0.3 } as Partial<
    Record<House, number>
  >,

  /** The mean of eight spheres swings less than one does; this widens it to the same scale. */
  general: 1.5,
};
