import {
  addDays,
  DAY_MS,
  noonInZone,
  type LocalDate,
  type Planet,
  type Sign,
  type Span,
} from '@astro/contract';
import { signOfHouse, stayAround, type BirthChart, type Interval, type Stay } from '@astro/jyotish';
import type { Motion } from './claims';
import type { Times } from './frames';
import type { Body, Token } from './tokens';

/** The day on which an answer is given, and the zone whose days it speaks of. */
export interface Day {
  today: LocalDate;
  zone: string;
}

const birthSign = (chart: BirthChart, body: Body): Sign | undefined =>
  body === 'ascendant' ? chart.ascendant?.sign : chart.planets[body].sign;

/** The sign that a place stands for. A house from an unknown ascendant stands for none. */
export function signOfPlace({ sign, house }: Token, chart: BirthChart, origin: Body): Sign | undefined {
  const first = birthSign(chart, origin);
  return sign ?? (first && house && signOfHouse(first, house));
}

function intervalOf({ from, to }: Span, zone: string): Interval {
  return { start: noonInZone(from, zone) - DAY_MS / 2, end: noonInZone(to, zone) + DAY_MS / 2 };
}

/** The planet's stays that overlap the interval, in order. */
function* staysIn(planet: Planet, { start, end }: Interval): Generator<Stay> {
  for (let at = start; at < end;) {
    const stay = stayAround(planet, at);
    yield stay;
    at = stay.end + 1;
  }
}

/** An almanac in another zone puts an ingress on the day before or after. */
const widened = ({ from, to }: Span): Span => ({ from: addDays(from, -1), to: addDays(to, 1) });

/** Whether the planet is in the sign when the claim says that it is. */
export function inSkyAsSaid(planet: Planet, sign: Sign, motion: Motion, times: Times, day: Day): boolean {
  const today = { from: day.today, to: day.today };
  const stayed = (span: Span, fits: (stay: Stay, interval: Interval) => boolean = () => true): boolean => {
    const interval = intervalOf(span, day.zone);
    for (const stay of staysIn(planet, interval)) if (stay.sign === sign && fits(stay, interval)) return true;
    return false;
  };
  const isIn = ({ spans = [] }: Token): boolean => spans.some((span) => stayed(span));

  const [first, ...others] = times.dates;
  const last = others.at(-1);
  if (first && last) return last.bound === 'until' ? isIn(first) && isIn(last) : times.dates.some(isIn);
  if (first?.bound === 'until') return isIn(first) && (times.later || motion !== 'in' || stayed(today));
  if (first && motion === 'in') return isIn(first);
  if (first) {
    const crossed = ({ start, end }: Stay, interval: Interval): boolean =>
      motion === 'enters' ? start >= interval.start : end <= interval.end;
    return (first.spans ?? []).some((span) => stayed(widened(span), crossed));
  }

  if (!times.now) return false;
  if (stayed(today) || times.nearbyDates.some(isIn)) return true;
  const current = stayAround(planet, noonInZone(day.today, day.zone));
  if (motion === 'leaves') return stayAround(planet, current.start - 1).sign === sign;
  return (times.later || motion === 'enters') && stayAround(planet, current.end + 1).sign === sign;
}

export function inChartAsSaid(chart: BirthChart, body: Body, sign: Sign, times: Times): boolean {
  const inNavamsa = times.navamsa && body !== 'ascendant' && chart.planets[body].navamsa === sign;
  return inNavamsa || (times.birth && birthSign(chart, body) === sign);
}
