import { DAY_MS, PLANETS } from '@astro/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { eventErrors } from '../../test/accuracy';
import ingresses from '../../test/fixtures/ingresses.json';
import { skyEvents, stayAround } from './events';
import { skyAt } from './placement';

const FIXTURE_YEARS = { start: Date.UTC(2026, 0, 1), end: Date.UTC(2031, 0, 1) };
const TWO_MINUTES = 120_000;

describe('skyEvents', () => {
  it('has every ingress and station of 2026–2030 within 2 minutes of Swiss Ephemeris', () => {
    expect(Math.max(...eventErrors(ingresses))).toBeLessThan(2);
  });

  it('has no others, and keeps the order of time', () => {
    const events = skyEvents(
      FIXTURE_YEARS,
      PLANETS.filter((planet) => planet !== 'moon' && planet !== 'ketu'),
    );
    expect(events.map(({ planet }) => planet)).toEqual(ingresses.events.map(({ planet }) => planet));
  });

  it('moves Ketu with Rahu', () => {
    const secondsOf = (node) => skyEvents(FIXTURE_YEARS, [node]).map(({ at }) => Math.round(at / 1000));
    expect(secondsOf('ketu')).toHaveLength(3);
    expect(secondsOf('ketu')).toEqual(secondsOf('rahu'));
  });

  it('includes the start of the interval and excludes its end', () => {
    const [first, second] = skyEvents(FIXTURE_YEARS, ['sun']);
    expect(skyEvents({ start: first.at, end: second.at }, ['sun'])).toEqual([first]);
  });

  it('agrees with the retrograde flag from a second to days either side of a station', () => {
    const stations = skyEvents(FIXTURE_YEARS).filter((event) => event.type === 'station');
    expect(stations).toHaveLength(ingresses.events.filter(({ type }) => type !== 'ingress').length);
    for (const { planet, at, turns } of stations) {
      for (const gap of [1000, DAY_MS / 48, DAY_MS / 8, DAY_MS, 3 * DAY_MS]) {
        expect(skyAt(at - gap)[planet].retrograde).toBe(turns === 'direct');
        expect(skyAt(at + gap)[planet].retrograde).toBe(turns === 'retrograde');
      }
    }
  });
});

describe('stayAround', () => {
  // From Swiss Ephemeris 2.10.03: the briefest visits of 1900–2050, each around a station, and one of the Moon's.
  it.each([
    ['mercury', 'sagittarius', '1945-11-26T17:47:29Z', '1945-11-28T05:53:33Z'],
    ['venus', 'sagittarius', '1982-02-07T10:18:10Z', '1982-02-14T08:18:30Z'],
    ['mars', 'pisces', '1956-08-03T00:17:13Z', '1956-08-18T09:36:40Z'],
    ['jupiter', 'sagittarius', '2019-03-29T14:37:31Z', '2019-04-22T19:40:45Z'],
    ['moon', 'sagittarius', '2027-01-05T21:37:24Z', '2027-01-08T10:29:16Z'],
  ])('finds %s in %s from %s', (planet, sign, from, to) => {
    const stay = stayAround(planet, Date.parse(from) + DAY_MS);
    expect(stay.sign).toBe(sign);
    expect(Math.abs(stay.start - Date.parse(from))).toBeLessThan(TWO_MINUTES);
    expect(Math.abs(stay.end - Date.parse(to))).toBeLessThan(TWO_MINUTES);
  });

  it('holds the instant, and agrees with the sky to the millisecond', () => {
    const anyInstant = fc.noBias(fc.integer({ min: Date.UTC(1895, 0, 1), max: Date.UTC(2100, 0, 1) }));
    fc.assert(
      fc.property(fc.constantFrom(...PLANETS), anyInstant, (planet, instant) => {
        const stay = stayAround(planet, instant);
        const inSign = (at) => skyAt(at)[planet].sign === stay.sign;
        expect(stay.start <= instant && instant < stay.end).toBe(true);
        expect([stay.start - 1, stay.start, instant, stay.end - 1, stay.end].map(inSign)).toEqual([
          false,
          true,
          true,
          true,
          false,
        ]);
        expect(stayAround(planet, stay.start)).toEqual(stay);
        expect(stayAround(planet, stay.end).start).toBe(stay.end);
      }),
    );
  });

  it('refuses an invalid instant instead of searching for ever', () => {
    expect(() => stayAround('saturn', NaN)).toThrow(RangeError);
  });
});
