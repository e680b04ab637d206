import { addDays, datesIn, daysBetween, SPHERES, TOPICS } from '@astro/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyBirth, birthAt } from '../../test/births';
import { castChart } from '../chart';
import { placementAt } from '../sky';
import {
  colourOn,
  findingsOver,
  forecastFor,
  nextGreenRun,
  readSphere,
  runsIn,
  stretchesAhead,
  themeOn,
  transitsOn,
  windowsIn,
  windowToAnnounce,
} from '.';

const anyZone = fc.constantFrom('Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati');
const anyForecast = fc.tuple(anyBirth, anyZone).map(([birth, zone]) => forecastFor(castChart(birth), zone));
const anyDate = fc.nat(700).map((days) => addDays('2027-01-01', days));
const anyTopic = fc.constantFrom(...TOPICS);
const anyWatch = fc.record({
  goal: fc.constantFrom('risk', 'purchase', 'favourable_run', 'custom'),
  topic: anyTopic,
});

const RANK = { red: 0, amber: 1, green: 2 };
const factOf = ({ from, to, ...fact }) => fact;
const contains = ({ from, to }, date) => from <= date && date <= to;
const CHENNAI = castChart(birthAt('1990-05-17T06:45:00+05:30', 13.08784, 80.27847));

describe('a sphere', () => {
  it('changes colour only for a finding that differs from yesterday and points that way', () => {
    let changes = 0;
    fc.assert(
      fc.property(anyForecast, anyDate, (forecast, date) => {
        for (const sphere of SPHERES) {
          const today = readSphere(forecast, sphere, date);
          const yesterday = readSphere(forecast, sphere, addDays(date, -1));
          expect(today.prevColour).toBe(yesterday.colour);
          const moved = Math.sign(RANK[today.colour] - RANK[yesterday.colour]);
          expect(today.shift?.direction).toBe({ 1: 'better', [-1]: 'worse' }[moved]);
          if (!today.shift) continue;

          changes++;
          const { how, finding } = today.shift;
          const [holding, lacking] = how === 'began' ? [today, yesterday] : [yesterday, today];
          expect(holding.findings).toContainEqual(finding);
          expect(lacking.findings.map(factOf)).not.toContainEqual(factOf(finding));
          expect(Math.sign(finding.weight)).toBe(how === 'began' ? moved : -moved);
        }
      }),
      { numRuns: 300 },
    );
    expect(changes).toBeGreaterThan(300);
  });

  it('has findings that hold that day and support its colour, which lasts as long as it says', () => {
    fc.assert(
      fc.property(anyForecast, anyDate, fc.constantFrom(...SPHERES), (forecast, date, sphere) => {
        const { colour, findings, holdsUntil } = readSphere(forecast, sphere, date);
        expect(findings.filter((finding) => !contains(finding, date))).toEqual([]);
        expect(
          findings.some(({ weight }) => ({ green: weight > 0, amber: true, red: weight < 0 })[colour]),
        ).toBe(true);
        expect(runsIn(forecast, sphere, { from: date, to: holdsUntil })).toMatchObject([{ colour }]);
        if (daysBetween(date, holdsUntil) < 364)
          expect(colourOn(forecast, sphere, addDays(holdsUntil, 1))).not.toBe(colour);
      }),
      { numRuns: 300 },
    );
  });

  it('uses no house from the ascendant when the time is unknown', () => {
    fc.assert(
      fc.property(anyBirth, anyDate, (birth, date) => {
        const forecast = forecastFor(castChart({ ...birth, timeKnown: false }), 'Asia/Kolkata');
        const findings = findingsOver(forecast, 'general', { from: date, to: addDays(date, 5) }, 100);
        expect(
          findings.filter(({ kind, house }) => ['occupation', 'aspect', 'period'].includes(kind) && house),
        ).toEqual([]);
        expect(transitsOn(forecast, date).filter(({ house }) => house !== null)).toEqual([]);
      }),
    );
  });
});

describe('transits', () => {
  // Swiss Ephemeris: the Sun enters Capricorn on 2026-01-14 at 09:37 UTC.
  it.each([
    ['Asia/Kolkata', 'sagittarius'],
    ['Europe/London', 'capricorn'],
  ])('gives the time of a change of sign in %s, where noon is in %s', (zone, signAtNoon) => {
    const sunOn = (date) => transitsOn(forecastFor(CHENNAI, zone), date)[0];
    const { sign, change } = sunOn('2026-01-14');
    expect([sign, change.before.sign, change.after.sign]).toEqual([signAtNoon, 'sagittarius', 'capricorn']);
    expect(Math.abs(change.at - Date.parse('2026-01-14T09:37Z'))).toBeLessThan(120_000);
    expect(sunOn('2026-01-13')).toMatchObject({ change: null, movesOn: '2026-01-14' });
  });
});

describe('the theme', () => {
  it('contains its date', () => {
    fc.assert(fc.property(anyForecast, anyDate, (forecast, date) => contains(themeOn(forecast, date), date)));
  });

  it.each([
    [359.99, 'ketu'],
    [0.01, 'ketu'],
  ])('holds where the zodiac wraps: a Moon at %f° is in the period of %s a year on', (longitude, lord) => {
    const chart = { ...CHENNAI, planets: { ...CHENNAI.planets, moon: placementAt('moon', longitude) } };
    const forecast = forecastFor(chart, 'Asia/Kolkata');
    expect(themeOn(forecast, '1990-05-17').major.lord).toBe(longitude > 180 ? 'mercury' : 'ketu');
    const theme = themeOn(forecast, '1991-05-17');
    expect([theme.major.lord, contains(theme, '1991-05-17')]).toEqual([lord, true]);
  });
});

describe('the year ahead', () => {
  it('has three best stretches and a hardest, of a fortnight or more, that do not overlap', () => {
    fc.assert(
      fc.property(anyForecast, anyDate, anyTopic, (forecast, date, topic) => {
        const { best, hardest } = stretchesAhead(forecast, topic, date);
        const days = [...best, hardest].map(datesIn);
        expect(days.map(({ length }) => length >= 14)).toEqual([true, true, true, true]);
        expect(new Set(days.flat()).size).toBe(days.flat().length);
        expect(days.flat().filter((day) => !contains({ from: date, to: addDays(date, 364) }, day))).toEqual(
          [],
        );
        expect(best[0].score).toBeGreaterThan(hardest.score);
      }),
      { numRuns: 30 },
    );
  });

  it('finds the first green run', () => {
    fc.assert(
      fc.property(anyForecast, anyDate, anyTopic, (forecast, date, topic) => {
        const first = runsIn(forecast, topic, { from: date, to: addDays(date, 364) }).find(
          ({ colour }) => colour === 'green',
        );
        expect(nextGreenRun(forecast, topic, date)).toEqual(
          first ? { from: first.from, to: first.to } : null,
        );
      }),
      { numRuns: 30 },
    );
  });
});

describe('alert windows', () => {
  it('are announced once each, in order, though the job runs twice a day', () => {
    fc.assert(
      fc.property(anyForecast, anyDate, anyWatch, (forecast, from, watch) => {
        const days = datesIn({ from, to: addDays(from, 119) });
        const announced = [];
        for (const today of days.flatMap((day) => [day, day])) {
          const window = windowToAnnounce(
            forecast,
            watch,
            { from: today, to: addDays(today, 13) },
            announced.at(-1) ?? null,
          );
          if (window) announced.push(window);
        }
        const all = windowsIn(forecast, watch, { from, to: addDays(from, 140) });
        expect(announced.map((window) => window.from)).toEqual(
          all.slice(0, announced.length).map((window) => window.from),
        );
        expect(announced.length).toBeGreaterThanOrEqual(
          all.filter((window) => window.from <= days.at(-1)).length,
        );
      }),
      { numRuns: 60 },
    );
  });
});
