import {
  addDays,
  dateInZone,
  dateOfDay,
  noonInZone,
  type Instant,
  type Planet,
  type Span,
} from '@astro/contract';
import { skyAt, stayAround, type Sky, type Stay } from '../sky';
import type { Standing } from './types';

export type Position = Pick<Standing, 'sign' | 'degree' | 'entered' | 'movesOn'>;

/** A planet's way through its sign, as seen on one date. */
export interface Passage {
  noon: Position;
  /** Set when the planet changes sign during the date. */
  change: { at: Instant; before: Position; after: Position } | null;
  /** The dates on whose noon it is in the sign. */
  dates: Span;
}

/** A date's noon in a zone, and the sky then. It is computed once, for everyone in that zone. */
export interface Noon {
  instant: Instant;
  sky: Sky;
  passages: Partial<Record<Planet, Passage>>;
}

// A year ahead in some forty zones. Past that the almanac starts afresh, which costs time but no accuracy.
const MOST_NOONS = 16_000;

const noonsByZone = new Map<string, Map<number, Noon>>();
const skies = new Map<Instant, Sky>();
let noonCount = 0;

export function noonOf(zone: string, day: number): Noon {
  const known = noonsByZone.get(zone)?.get(day);
  if (known) return known;

  if (++noonCount > MOST_NOONS) {
    noonsByZone.clear();
    skies.clear();
    noonCount = 1;
  }
  const instant = noonInZone(dateOfDay(day), zone);
  const noon = { instant, sky: skies.get(instant) ?? skyAt(instant), passages: {} };
  skies.set(instant, noon.sky);
  noonsByZone.set(zone, (noonsByZone.get(zone) ?? new Map<number, Noon>()).set(day, noon));
  return noon;
}

function positionIn(zone: string, { sign, start, end }: Stay, degree: number): Position {
  return { sign, degree, entered: dateInZone(start, zone), movesOn: dateInZone(end, zone) };
}

/** Far enough from an ingress to be in the other sign beyond doubt. */
const ACROSS_INGRESS_MS = 10 * 60_000;

function readPassage(zone: string, day: number, planet: Planet): Passage {
  const { instant, sky } = noonOf(zone, day);
  const date = dateOfDay(day);
  const stay = stayAround(planet, instant);
  const noon = positionIn(zone, stay, sky[planet].degree);
  const positionAt = (at: Instant): Position =>
    positionIn(zone, stayAround(planet, at), skyAt(at)[planet].degree);

  let change: Passage['change'] = null;
  if (noon.entered === date) {
    change = { at: stay.start, before: positionAt(stay.start - ACROSS_INGRESS_MS), after: noon };
  } else if (noon.movesOn === date) {
    change = { at: stay.end, before: noon, after: positionAt(stay.end + ACROSS_INGRESS_MS) };
  }
  const from = noonInZone(noon.entered, zone) >= stay.start ? noon.entered : addDays(noon.entered, 1);
  const to = noonInZone(noon.movesOn, zone) < stay.end ? noon.movesOn : addDays(noon.movesOn, -1);
  return { noon, change, dates: { from, to } };
}

export function passageOf(zone: string, day: number, planet: Planet): Passage {
  return (noonOf(zone, day).passages[planet] ??= readPassage(zone, day, planet));
}
