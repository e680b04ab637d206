// Time is cut into fixed cells for each planet, and a cell's events are found once. So an event has
// the same instant whichever question led to it.
import { DAY_MS, PLANETS, recordOf, SIGNS, type Instant, type Planet } from '@astro/contract';
import { arcBetween } from './angles';
import { longitudeAt, positionsAt, speedAt } from './ephemeris';
import { findCrossing } from './find-crossing';
import type { Ingress, Interval, SkyEvent, Stay } from './types';
import { signAt, signOfHouse } from './zodiac';

/** Shorter than the planet's briefest retrograde spell, and than the time in which it can move 180°. */
const CELL_DAYS: Record<Planet, number> = {
  sun: 60,
  moon: 5,
  mars: 50,
  mercury: 18,
  jupiter: 110,
  venus: 36,
  saturn: 125,
  rahu: 1000,
  ketu: 1000,
};

/** For each planet: 27 years of the Moon, and a century or more of the others. */
const CELLS_KEPT = 2000;
const knownCells = recordOf(PLANETS, () => new Map<number, SkyEvent[]>());

/** The ingresses after `start` and up to `end`, while the planet keeps to one direction. */
function ingressesBetween(planet: Planet, start: Instant, end: Instant, retrograde: boolean): Ingress[] {
  const lastSign = signAt(longitudeAt(planet, end));
  const ingresses: Ingress[] = [];
  for (let from = signAt(longitudeAt(planet, start)); from !== lastSign;) {
    const to = signOfHouse(from, retrograde ? 12 : 2);
    const boundary = 30 * SIGNS.indexOf(retrograde ? from : to);
    const at = findCrossing((instant) => arcBetween(boundary, longitudeAt(planet, instant)), start, end);
    ingresses.push({ type: 'ingress', planet, at, from, to });
    from = to;
  }
  return ingresses;
}

function findEvents(planet: Planet, start: Instant, end: Instant): SkyEvent[] {
  const { retrograde } = positionsAt(start)(planet);
  if (retrograde === positionsAt(end)(planet).retrograde)
    return ingressesBetween(planet, start, end, retrograde);

  // Splitting at the station finds even the briefest visit to a sign.
  const at = findCrossing((instant) => speedAt(planet, instant), start, end);
  return [
    ...ingressesBetween(planet, start, at, retrograde),
    { type: 'station', planet, at, turns: retrograde ? 'direct' : 'retrograde' },
    ...ingressesBetween(planet, at, end, !retrograde),
  ];
}

/** A cell excludes its start and includes its end. */
function cellOf(planet: Planet, instant: Instant): number {
  // A search from NaN would never end.
  if (!Number.isFinite(instant)) throw new RangeError('An instant must be a finite number');
  return Math.ceil(instant / (CELL_DAYS[planet] * DAY_MS));
}

function eventsInCell(planet: Planet, cell: number): SkyEvent[] {
  const known = knownCells[planet];
  let events = known.get(cell);
  if (!events) {
    const length = CELL_DAYS[planet] * DAY_MS;
    events = findEvents(planet, (cell - 1) * length, cell * length);
    if (known.size >= CELLS_KEPT) known.clear();
    known.set(cell, events);
  }
  return events;
}

/** Every ingress and station in the interval, in order of time. */
export function skyEvents({ start, end }: Interval, planets: readonly Planet[] = PLANETS): SkyEvent[] {
  const events: SkyEvent[] = [];
  for (const planet of planets) {
    for (let cell = cellOf(planet, start); cell <= cellOf(planet, end); cell++) {
      events.push(...eventsInCell(planet, cell).filter(({ at }) => at >= start && at < end));
    }
  }
  return events.sort((a, b) => a.at - b.at);
}

/** The planet's unbroken time in the sign that it is in at this instant. */
export function stayAround(planet: Planet, instant: Instant): Stay {
  const entered = (event: SkyEvent): event is Ingress => event.type === 'ingress' && event.at <= instant;
  const left = (event: SkyEvent): boolean => event.type === 'ingress' && event.at > instant;
  let entry: Ingress | undefined;
  let exit: SkyEvent | undefined;
  for (let cell = cellOf(planet, instant); !entry; cell--)
    entry = eventsInCell(planet, cell).findLast(entered);
  for (let cell = cellOf(planet, instant); !exit; cell++) exit = eventsInCell(planet, cell).find(left);
  return { sign: entry.to, start: entry.at, end: exit.at };
}
