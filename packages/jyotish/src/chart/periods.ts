// Vimshottari dasha (Brihat Parashara Hora Shastra 46). The 120-year cycle divides into major periods
// exactly as a period divides into its sub-periods, so one function lays out every level.
import { DAY_MS, type Instant, type Planet } from '@astro/contract';
import { partOf } from '../sky/zodiac';
import type { BirthChart, Period, PeriodLevel } from './types';

/** In order. The nakshatras, from Ashwini, have these lords three times over. */
const LORDS: { lord: Planet; years: number }[] = [
  { lord: 'ketu', years: 7 },
  { lord: 'venus', years: 20 },
  { lord: 'sun', years: 6 },
  { lord: 'moon', years: 10 },
  { lord: 'mars', years: 7 },
  { lord: 'rahu', years: 18 },
  { lord: 'jupiter', years: 16 },
  { lord: 'saturn', years: 19 },
  { lord: 'mercury', years: 17 },
];

const CYCLE_YEARS = 120;
const YEAR_MS = 365.25 * DAY_MS;
const CYCLE_MS = CYCLE_YEARS * YEAR_MS;

/** The nine parts of a period, starting with its own lord's. */
export function subPeriods(period: Period): Period[] {
  const first = LORDS.findIndex(({ lord }) => lord === period.lord);
  const share = (period.end - period.start) / CYCLE_YEARS;
  let yearsGone = 0;
  return LORDS.map((_, place) => {
    const { lord, years } = LORDS[(first + place) % LORDS.length]!;
    const start = period.start + Math.round(share * yearsGone);
    yearsGone += years;
    return { lord, start, end: period.start + Math.round(share * yearsGone) };
  });
}

/** The cycle that holds an instant. The birth's own began when the Moon would have entered its nakshatra. */
function cycleAround({ birth, planets }: BirthChart, instant: Instant): Period {
  const { longitude } = planets.moon;
  const { lord, years } = LORDS[partOf(longitude, 27) % LORDS.length]!;
  const travelled = ((longitude * 27) / 360) % 1;
  const origin = birth.instant - Math.floor(travelled * years * YEAR_MS);
  const start = origin + Math.floor((instant - origin) / CYCLE_MS) * CYCLE_MS;
  return { lord, start, end: start + CYCLE_MS };
}

/**
 * The nine major periods of a life, and any later ones that have begun by `until`. The first starts
 * before the birth, because its sub-periods are laid out from there.
 */
export function majorPeriods(chart: BirthChart, until: Instant = chart.birth.instant): Period[] {
  let cycle = cycleAround(chart, chart.birth.instant);
  const periods = subPeriods(cycle);
  while (cycle.end <= until) {
    cycle = cycleAround(chart, cycle.end);
    periods.push(...subPeriods(cycle).filter(({ start }) => start <= until));
  }
  return periods;
}

/** The periods running at any instant: the cycle repeats, before the birth and after 120 years. */
export function periodsAt(chart: BirthChart, instant: Instant): Record<PeriodLevel, Period> {
  const runningIn = (period: Period): Period => subPeriods(period).find(({ end }) => instant < end)!;
  const major = runningIn(cycleAround(chart, instant));
  const sub = runningIn(major);
  return { major, sub, subSub: runningIn(sub) };
}
