import { DAY_MS } from '@astro/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyBirth, birthAt } from '../../test/births';
import book from '../../test/fixtures/book-cases.json';
import { placementAt } from '../sky';
import { castChart } from './cast';
import { majorPeriods, periodsAt, subPeriods } from './periods';

const YEAR = 365.25 * DAY_MS;
const dashaCases = book.cases.filter(({ kind }) => kind === 'dasha');
const holds = ({ start, end }, instant) => start <= instant && instant < end;

function chartWithMoonAt(longitude) {
  const chart = castChart(birthAt('1900-01-01T12:00:00Z'));
  return { ...chart, planets: { ...chart.planets, moon: placementAt('moon', longitude) } };
}

describe('majorPeriods', () => {
  it.each(dashaCases.filter(({ expected }) => expected.balance))(
    'gives the balance of $id',
    ({ input, expected, toleranceDays }) => {
      const birth = birthAt(input.birth);
      const [first] = majorPeriods(castChart(birth));
      // Printed balances use twelve months of thirty days, and whole days.
      const { years, months, days } = expected.balance;
      const ours = Math.round(((first.end - birth.instant) / YEAR) * 360);
      expect(first.lord).toBe(expected.lordAtBirth);
      expect(Math.abs(ours - (years * 360 + months * 30 + days))).toBeLessThanOrEqual(toleranceDays);
    },
  );

  it.each(dashaCases.filter(({ expected }) => expected.period))(
    'gives the dates of $id',
    ({ input, expected, toleranceDays }) => {
      const periods = majorPeriods(castChart(birthAt(input.birth)));
      const period = periods.find(({ lord }) => lord === expected.period.lord);
      expect(periods[0].lord).toBe(expected.lordAtBirth);
      for (const end of ['start', 'end']) {
        expect(Math.abs(period[end] - Date.parse(expected.period[end])) / DAY_MS).toBeLessThanOrEqual(
          toleranceDays,
        );
      }
    },
  );

  it.each([
    [359.99, 'mercury', 17 * 0.00075],
    [0.01, 'ketu', 7 * 0.99925],
    [0, 'ketu', 7],
  ])('does not break where the zodiac wraps: a Moon at %d° starts with %s', (longitude, lord, yearsLeft) => {
    const chart = chartWithMoonAt(longitude);
    const { major } = periodsAt(chart, chart.birth.instant);
    expect(major.lord).toBe(lord);
    expect((major.end - chart.birth.instant) / YEAR).toBeCloseTo(yearsLeft, 6);
  });

  it('goes on into a second cycle for someone born in 1900', () => {
    const chart = chartWithMoonAt(0);
    expect(majorPeriods(chart)).toHaveLength(9);
    const later = majorPeriods(chart, Date.UTC(2030, 0, 1)).slice(8);
    expect(later.map(({ lord }) => lord)).toEqual(['mercury', 'ketu', 'venus']);
  });
});

it("divides Venus's 20 years as the tables do: 40 months of Venus, 12 of the Sun, 20 of the Moon", () => {
  const parts = subPeriods({ lord: 'venus', start: 0, end: 20 * YEAR }).slice(0, 3);
  expect(parts.map(({ lord, start, end }) => [lord, (end - start) / (YEAR / 12)])).toEqual([
    ['venus', 40],
    ['sun', 12],
    ['moon', 20],
  ]);
});

describe('periodsAt', () => {
  it('gives the last period of the cycle before, on the morning of a birth at its very start', () => {
    const chart = chartWithMoonAt(0);
    const { major, sub } = periodsAt(chart, chart.birth.instant - 1);
    expect([major.lord, sub.lord]).toEqual(['mercury', 'saturn']);
  });

  it('gives nested periods that hold the instant and meet the next without a gap', () => {
    fc.assert(
      fc.property(anyBirth, fc.noBias(fc.integer({ min: 0, max: 250 * YEAR })), (birth, age) => {
        const chart = castChart(birth);
        const instant = birth.instant + age;
        const running = periodsAt(chart, instant);
        expect(majorPeriods(chart, instant)).toContainEqual(running.major);
        expect(subPeriods(running.major)).toContainEqual(running.sub);
        expect(subPeriods(running.sub)).toContainEqual(running.subSub);
        for (const [level, period] of Object.entries(running)) {
          expect(holds(period, instant)).toBe(true);
          expect(periodsAt(chart, period.end)[level].start).toBe(period.end);
        }
      }),
    );
  });
});
