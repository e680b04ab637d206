import { dayNumber, PLANETS, SPHERES, type LocalDate } from '@astro/contract';
import type { BirthChart, Period, PeriodLevel } from '../chart';
import { houseFrom, type Sky } from '../sky';
import { noonOf } from './almanac';
import { gocharaFacts, houseFacts, periodFacts } from './facts';
import { gocharaOf } from './gochara';
import { PERIOD_LEVELS, runningPeriods } from './periods';
import { taraOf } from './tara';
import type { Fact } from './types';
import { bearingOn, strengthOf } from './weigh';

/** What one source (a planet's transit, a period, the day's nakshatra) says while it stays as it is. */
export interface Influence {
  facts: Fact[];
  /** Their weights, summed for each sphere in the order of `SPHERES`. */
  sums: number[];
}

export interface DayReading {
  /** One for each source, in the same order every day, so that two days compare place by place. */
  influences: Influence[];
  sums: number[];
}

/** One chart under one zone's noons. It remembers what it has read, so make one for a task and pass it on. */
export interface Forecast {
  chart: BirthChart;
  zone: string;
  days: Map<number, DayReading>;
  influences: Map<string, Map<string, Influence>>;
  lastPeriods?: Record<PeriodLevel, Period>;
}

export function forecastFor(chart: BirthChart, zone: string): Forecast {
  return { chart, zone, days: new Map(), influences: new Map() };
}

export function skyOn({ zone }: Forecast, date: LocalDate): Sky {
  return noonOf(zone, dayNumber(date)).sky;
}

// Most sources change every few weeks, so a year of days needs only a few hundred influences.
function influenceOf(forecast: Forecast, source: string, state: string, factsOf: () => Fact[]): Influence {
  let states = forecast.influences.get(source);
  if (!states) forecast.influences.set(source, (states = new Map()));
  let influence = states.get(state);
  if (!influence) {
    const facts = factsOf();
    const sums = SPHERES.map(() => 0);
    for (const fact of facts) {
      const strength = strengthOf(fact, forecast.chart);
      SPHERES.forEach((sphere, index) => (sums[index]! += strength * bearingOn(sphere, fact)));
    }
    states.set(state, (influence = { facts, sums }));
  }
  return influence;
}

const SOURCES = PLANETS.map((planet) => ({ planet, fromMoon: `${planet} from the Moon` }));

function influencesOn(forecast: Forecast, day: number): Influence[] {
  const { chart } = forecast;
  const { sky } = noonOf(forecast.zone, day);
  const birthMoon = chart.planets.moon;
  const { nakshatra, sign: moonSign } = sky.moon;
  const transitOf = gocharaOf(birthMoon.sign, sky);
  const periods = runningPeriods(forecast, day);

  const influences = [
    influenceOf(forecast, 'tara', nakshatra, () => [
      { kind: 'tara', planet: 'moon', nakshatra, tara: taraOf(birthMoon.nakshatra, nakshatra) },
    ]),
    influenceOf(forecast, 'chandra', moonSign, () => [
      { kind: 'chandra', planet: 'moon', sign: moonSign, house: houseFrom(birthMoon.sign, moonSign) },
    ]),
  ];
  for (const { planet, fromMoon } of SOURCES) {
    const { sign } = sky[planet];
    const transit = transitOf(planet);
    const state = transit.offsetBy ? sign + transit.offsetBy : sign;
    influences.push(
      influenceOf(forecast, fromMoon, state, () => gocharaFacts(planet, sign, transit)),
      influenceOf(forecast, planet, sign, () => houseFacts(chart, planet, sign)),
    );
  }
  for (const level of PERIOD_LEVELS) {
    const { lord } = periods[level];
    influences.push(influenceOf(forecast, level, lord, () => periodFacts(chart, level, lord)));
  }
  return influences;
}

export function readDay(forecast: Forecast, day: number): DayReading {
  let reading = forecast.days.get(day);
  if (!reading) {
    const influences = influencesOn(forecast, day);
    const sums = SPHERES.map(() => 0);
    for (const influence of influences) {
      for (let index = 0; index < sums.length; index++) sums[index]! += influence.sums[index]!;
    }
    forecast.days.set(day, (reading = { influences, sums }));
  }
  return reading;
}
