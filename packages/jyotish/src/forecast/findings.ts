import {
  dateOfDay,
  dayNumber,
  overlapOf,
  SPHERES,
  type LocalDate,
  type Span,
  type Sphere,
  type Topic,
} from '@astro/contract';
import { noonOf, passageOf } from './almanac';
import { colourOf, colourOfDay, scoreOfDay } from './colours';
import { readDay, type Forecast, type Influence } from './forecast';
import { periodsOn } from './periods';
import { colourHoldsUntil, daysOf, spanOf } from './runs';
import type { Fact, Finding, Shift, SphereReading } from './types';
import { bearingOn, strengthOf } from './weigh';

/** Over more days than this the Moon has gone through too much to explain the whole. */
const LONGEST_MOON_SPAN = 7;

/** Weights that cancel leave rounding dust, which is no finding. */
const LEAST_WEIGHT = 1e-6;

function datesOf(forecast: Forecast, fact: Fact, day: number): Span {
  const { zone } = forecast;
  if (fact.kind === 'period') {
    const { from, to } = periodsOn(forecast, dateOfDay(day))[fact.level];
    return { from, to };
  }
  if (fact.kind === 'tara') {
    // The Moon takes 21 to 27 hours over a nakshatra, so it can be there at two noons at most.
    const holdsOn = (other: number): boolean => noonOf(zone, other).sky.moon.nakshatra === fact.nakshatra;
    return spanOf({ first: holdsOn(day - 1) ? day - 1 : day, last: holdsOn(day + 1) ? day + 1 : day });
  }
  const stay = passageOf(zone, day, fact.planet).dates;
  const other = 'by' in fact ? passageOf(zone, day, fact.by).dates : stay;
  return overlapOf(stay, other);
}

function weightOf({ chart }: Forecast, sphere: Sphere, fact: Fact): number {
  return strengthOf(fact, chart) * bearingOn(sphere, fact);
}

function findingsOf(forecast: Forecast, sphere: Sphere, influences: Influence[], day: number): Finding[] {
  const findings: Finding[] = [];
  for (const { facts } of influences) {
    for (const fact of facts) {
      const weight = weightOf(forecast, sphere, fact);
      if (Math.abs(weight) > LEAST_WEIGHT)
        findings.push({ ...fact, ...datesOf(forecast, fact, day), sphere, weight });
    }
  }
  return findings.sort((a, b) => Math.abs(b.weight) - Math.abs(a.weight));
}

/** Names the source that moved most in the way that the sphere's sum did since yesterday. */
function shiftOn(forecast: Forecast, sphere: Sphere, day: number): Shift {
  const index = SPHERES.indexOf(sphere);
  const yesterday = readDay(forecast, day - 1);
  const today = readDay(forecast, day);
  const way = Math.sign(today.sums[index]! - yesterday.sums[index]!);
  const moves = today.influences.map(
    ({ sums }, source) => way * (sums[index]! - yesterday.influences[source]!.sums[index]!),
  );
  const source = moves.indexOf(Math.max(...moves));

  const began = findingsOf(forecast, sphere, [today.influences[source]!], day).find(
    ({ weight }) => weight * way > 0,
  );
  const ended = findingsOf(forecast, sphere, [yesterday.influences[source]!], day - 1).find(
    ({ weight }) => weight * way < 0,
  );
  const direction = way > 0 ? 'better' : 'worse';
  // A transit that has been there for weeks is no news on the day its vedha lifts: the lifting is.
  const lifted = ended && began && 'by' in ended && began.from <= ended.to;
  if (began && !lifted) return { direction, how: 'began', finding: began };
  // The source moved this way, so if nothing began that points this way, something ended that pointed the other.
  return { direction, how: 'ended', finding: ended! };
}

export function readSphere(forecast: Forecast, sphere: Sphere, date: LocalDate): SphereReading {
  const day = dayNumber(date);
  const score = scoreOfDay(forecast, sphere, day);
  const colour = colourOf(score);
  const prevColour = colourOfDay(forecast, sphere, day - 1);
  return {
    sphere,
    score,
    colour,
    prevColour,
    findings: findingsOf(forecast, sphere, readDay(forecast, day).influences, day),
    shift: colour === prevColour ? null : shiftOn(forecast, sphere, day),
    holdsUntil: colourHoldsUntil(forecast, sphere, date),
  };
}

/** The findings that weigh most over a span, strongest first. For `general`, each is given with the sphere it touches most. */
export function findingsOver(forecast: Forecast, topic: Topic, span: Span, most = 12): Finding[] {
  const { first, last } = daysOf(span);
  const seen = new Map<Influence, { day: number; days: number }>();
  for (let day = first; day <= last; day++) {
    for (const influence of readDay(forecast, day).influences) {
      const entry = seen.get(influence);
      if (entry) entry.days++;
      else seen.set(influence, { day, days: 1 });
    }
  }

  const spheres: readonly Sphere[] = topic === 'general' ? SPHERES : [topic];
  const withMoon = last - first < LONGEST_MOON_SPAN;
  return Array.from(seen, ([{ facts }, { day, days }]) =>
    facts
      .filter(
        (fact) =>
          withMoon ||
          (fact.planet !== 'moon' && !('by' in fact && fact.by === 'moon')) ||
          fact.kind === 'period',
      )
      .map((fact) => {
        const sphere = spheres.reduce((best, other) =>
          bearingOn(other, fact) > bearingOn(best, fact) ? other : best,
        );
        const total = days * Math.abs(spheres.reduce((sum, each) => sum + weightOf(forecast, each, fact), 0));
        return { fact, day, sphere, total };
      }),
  )
    .flat()
    .filter(({ total }) => total > LEAST_WEIGHT)
    .sort((a, b) => b.total - a.total)
    .slice(0, most)
    .map(({ fact, day, sphere }) => ({
      ...fact,
      ...datesOf(forecast, fact, day),
      sphere,
      weight: weightOf(forecast, sphere, fact),
    }));
}
