import { ageOn, type LocalDate, type Relation } from '@astro/contract';
import { castChart, compareCharts, forecastFor, type BirthChart, type Forecast } from '@astro/jyotish';
import { describeComparison, type MatchPartner, type Subject, type Words } from '../src';

export const ZONE = 'Asia/Kolkata';
const CHENNAI = { lat: 13.0827, lon: 80.2707, utcOffsetSeconds: 19_800 };

/** Invented people, one for each way in which readings differ. */
const PEOPLE: Record<string, { name: string; relation: Relation; born: string; timeKnown: boolean }> = {
  adult: { name: 'Asha', relation: 'self', born: '1990-05-14T06:45', timeKnown: true },
  untimed: { name: 'Ravi', relation: 'self', born: '1987-11-02T12:00', timeKnown: false },
  child: { name: 'Mira', relation: 'child', born: '2020-08-21T15:10', timeKnown: true },
  elder: { name: 'Kamala', relation: 'parent', born: '1951-02-09T21:30', timeKnown: true },
};
const PARTNERS = { Rahul: '1988-03-21T09:20', Amit: '1989-09-08T18:05' };

export interface Person {
  forecast: Forecast;
  subject: Subject;
}

function chartOf(born: string, timeKnown: boolean): BirthChart {
  return castChart({ ...CHENNAI, instant: Date.parse(`${born}+05:30`), timeKnown });
}

export function personOn(key: string, date: LocalDate): Person {
  const person = PEOPLE[key];
  if (!person) throw new Error(`--person must be one of: ${Object.keys(PEOPLE).join(', ')}`);
  const { name, relation, born, timeKnown } = person;
  return {
    forecast: forecastFor(chartOf(born, timeKnown), ZONE),
    subject: { name, relation, age: ageOn(born.slice(0, 10), date) },
  };
}

export function partnersFor({ forecast, subject }: Person, words: Words): MatchPartner[] {
  return Object.entries(PARTNERS).map(([name, born]) => {
    const chart = chartOf(born, true);
    const comparison = compareCharts(
      { chart: forecast.chart, gender: 'female' },
      { chart, gender: 'male' },
      { adults: subject.age >= 18 },
    );
    return {
      name,
      chart,
      result: describeComparison(comparison, { baseName: subject.name, partnerName: name }, words),
    };
  });
}
