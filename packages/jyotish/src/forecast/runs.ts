import { dateOfDay, dayNumber, type LocalDate, type Span, type Topic } from '@astro/contract';
import { colourOf, colourOfDay, scoreOfDay } from './colours';
import type { Forecast } from './forecast';
import type { Stretch } from './types';

/** Days by number, both ends included. */
export interface Days {
  first: number;
  last: number;
}

const YEAR_DAYS = 365;
const SHORTEST_STRETCH = 14;
const LONGEST_STRETCH = 60;
/** Stretches closer than this would read as one. */
const DAYS_BETWEEN_STRETCHES = 7;

export const daysOf = ({ from, to }: Span): Days => ({ first: dayNumber(from), last: dayNumber(to) });
export const spanOf = ({ first, last }: Days): Span => ({ from: dateOfDay(first), to: dateOfDay(last) });

/** Cuts the days into runs over which `valueOn` stays the same. It reads no further than it is asked to. */
export function* runsOf<T>(
  { first, last }: Days,
  valueOn: (day: number) => T,
): Generator<Days & { value: T }> {
  for (let start = first; start <= last;) {
    const value = valueOn(start);
    let end = start;
    while (end < last && valueOn(end + 1) === value) end++;
    yield { first: start, last: end, value };
    start = end + 1;
  }
}

function meanScore(forecast: Forecast, topic: Topic, { first, last }: Days): number {
  let total = 0;
  for (let day = first; day <= last; day++) total += scoreOfDay(forecast, topic, day);
  return total / (last - first + 1);
}

function stretchOver(forecast: Forecast, topic: Topic, days: Days): Stretch {
  const score = meanScore(forecast, topic, days);
  return { ...spanOf(days), score, colour: colourOf(score) };
}

export function stretchOf(forecast: Forecast, topic: Topic, span: Span): Stretch {
  return stretchOver(forecast, topic, daysOf(span));
}

/** The span, cut into runs of one colour. */
export function runsIn(forecast: Forecast, topic: Topic, span: Span): Stretch[] {
  const runs = runsOf(daysOf(span), (day) => colourOfDay(forecast, topic, day));
  return Array.from(runs, (run) => stretchOver(forecast, topic, run));
}

function yearFrom(date: LocalDate): Days {
  const first = dayNumber(date);
  return { first, last: first + YEAR_DAYS - 1 };
}

/** The last day on which the date's colour still holds, looking at most a year ahead. */
export function colourHoldsUntil(forecast: Forecast, topic: Topic, date: LocalDate): LocalDate {
  const [run] = runsOf(yearFrom(date), (day) => colourOfDay(forecast, topic, day));
  return run ? dateOfDay(run.last) : date;
}

/** The green run that includes `from`, or else the first within a year after it. */
export function nextGreenRun(forecast: Forecast, topic: Topic, from: LocalDate): Span | null {
  for (const run of runsOf(yearFrom(from), (day) => colourOfDay(forecast, topic, day) === 'green')) {
    if (run.value) return spanOf(run);
  }
  return null;
}

/** The three best stretches of a fortnight or more in the year ahead, best first, and the hardest. None overlap. */
export function stretchesAhead(
  forecast: Forecast,
  topic: Topic,
  from: LocalDate,
): { best: Stretch[]; hardest: Stretch } {
  const year = yearFrom(from);
  const scores = Array.from({ length: YEAR_DAYS }, (_, offset) =>
    scoreOfDay(forecast, topic, year.first + offset),
  );
  const free = scores.map(() => true);
  const fortnights = scores.slice(0, 1 - SHORTEST_STRETCH).map((_, start) => {
    let total = 0;
    for (let offset = start; offset < start + SHORTEST_STRETCH; offset++) total += scores[offset]!;
    return total;
  });

  /** Takes the best (1) or hardest (−1) free fortnight, with the days of its colour on either side. */
  function take(direction: 1 | -1): Stretch {
    let first = -1;
    fortnights.forEach((total, start) => {
      const isFree = free[start] && free[start + SHORTEST_STRETCH - 1];
      if (isFree && (first < 0 || total * direction > fortnights[first]! * direction)) first = start;
    });
    let last = first + SHORTEST_STRETCH - 1;
    const joins = (offset: number): boolean =>
      last - first + 1 < LONGEST_STRETCH && free[offset] === true && scores[offset]! * direction > 1;
    while (joins(first - 1)) first--;
    while (joins(last + 1)) last++;
    free.fill(false, Math.max(0, first - DAYS_BETWEEN_STRETCHES), last + 1 + DAYS_BETWEEN_STRETCHES);
    return stretchOver(forecast, topic, { first: year.first + first, last: year.first + last });
  }

  const hardest = take(-1);
  return { best: [take(1), take(1), take(1)].sort((a, b) => b.score - a.score), hardest };
}
