import {
  dateAtOffset,
  PLANETS,
  type Chart,
  type Instant,
  type Planet,
  type Profile,
  type Span,
} from '@astro/contract';
import { houseFrom, majorPeriods, subPeriods, type BirthChart, type Period } from '@astro/jyotish';
import { describeYoga, type Words } from '@astro/readings';
import type { ProfileRow } from '../db/schema';
import type { ChartedProfile } from './load';

export function toProfile({ seq: _seq, chartPending, createdAt, ...profile }: ProfileRow): Profile {
  return {
    ...profile,
    timeUnknown: profile.birthTime === null,
    status: chartPending ? 'chart_pending' : 'ready',
    createdAt: createdAt.toISOString(),
  };
}

/** The first period was already running at the birth, and is shown from there. */
function dashasOf(chart: BirthChart, now: Instant): Chart['dashas'] {
  const { instant: birth, utcOffsetSeconds } = chart.birth;
  const dated = ({ lord, start, end }: Period): Span & { lord: Planet } => ({
    lord,
    from: dateAtOffset(Math.max(start, birth), utcOffsetSeconds),
    to: dateAtOffset(end, utcOffsetSeconds),
  });
  return majorPeriods(chart, now).map((major) => ({
    ...dated(major),
    subPeriods: subPeriods(major)
      .filter(({ end }) => end > birth)
      .map(dated),
  }));
}

export function toChart(
  { id, revision, chart, computedAt }: ChartedProfile,
  words: Words,
  now: Instant,
): Chart {
  const { birth, ayanamsa, ascendant, moonRange } = chart;
  return {
    profileId: id,
    revision,
    language: words.language,
    instant: new Date(birth.instant).toISOString(),
    utcOffsetSeconds: birth.utcOffsetSeconds,
    ayanamsa,
    ascendant: ascendant?.sign ?? null,
    ascendantDegree: ascendant?.degree ?? null,
    planets: PLANETS.map((planet) => {
      const placement = chart.planets[planet];
      return { ...placement, house: ascendant && houseFrom(ascendant.sign, placement.sign) };
    }),
    yogas: chart.yogas.map((yoga) => describeYoga(yoga, words)),
    dashas: dashasOf(chart, now),
    moonRange,
    computedAt: computedAt.toISOString(),
  };
}
