import { PLANETS, SIGNS } from '@astro/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { POLAR_CIRCLE, positionErrors } from '../../test/accuracy';
import { anyBirth } from '../../test/births';
import hardPositions from '../../test/fixtures/hard-positions.json';
import positions from '../../test/fixtures/positions.json';
import { arcBetween } from './angles';
import { ascendantAt } from './ascendant';
import { longitudeAt, speedAt } from './ephemeris';
import { skyAt } from './placement';
import { signAt } from './zodiac';

const MINUTE = 60_000;

describe.each([
  ['random births', positions],
  ['stations, conjunctions with the Sun and the polar circles', hardPositions],
])('against Swiss Ephemeris: %s', (_, fixture) => {
  const births = positionErrors(fixture);

  it('has every planet within 2″ and the same ayanamsa', () => {
    for (const { planets, ayanamsa, expected } of births) {
      expect(planets, expected.utc).toBeLessThan(2);
      expect(ayanamsa, expected.utc).toBeLessThan(0.01);
    }
  });

  it('agrees on which planets are retrograde', () => {
    for (const { chart, expected } of births) {
      expect(
        PLANETS.filter((planet) => chart.planets[planet].retrograde),
        expected.utc,
      ).toEqual(PLANETS.filter((planet) => expected.speeds[planet] < 0));
    }
  });

  it('has the ascendant in the right sign, and within 5″ outside the polar circles', () => {
    for (const { chart, ascendant, expected } of births) {
      expect(chart.ascendant.sign, expected.utc).toBe(SIGNS[Math.floor(expected.ascendant / 30)]);
      if (Math.abs(expected.lat) < POLAR_CIRCLE) expect(ascendant, expected.utc).toBeLessThan(5);
    }
  });
});

describe('planets', () => {
  it.each(['11:59', '17:29'])('do not jump in the two minutes from %s in Chennai', (time) => {
    const instant = Date.parse(`2003-06-11T${time}:00+05:30`);
    for (const planet of PLANETS) {
      const moved = arcBetween(longitudeAt(planet, instant), longitudeAt(planet, instant + 2 * MINUTE));
      expect(Math.abs(moved), planet).toBeLessThan(0.022);
    }
  });

  it('include a Sun late in Pisces, not in Aries, on 13 April 1999', () => {
    const { sun } = skyAt(Date.parse('1999-04-13T12:00:00+05:30'));
    expect(sun.sign).toBe('pisces');
    expect(sun.degree).toBeGreaterThan(28);
  });

  it('are retrograde exactly when their longitude is falling, with the nodes opposite', () => {
    fc.assert(
      fc.property(anyBirth, ({ instant }) => {
        const sky = skyAt(instant);
        for (const planet of PLANETS) expect(sky[planet].retrograde).toBe(speedAt(planet, instant) < 0);
        expect(Math.abs(arcBetween(sky.rahu.longitude, sky.ketu.longitude))).toBeCloseTo(180, 9);
      }),
    );
  });
});

describe('the ascendant', () => {
  it('passes through all twelve signs in order during a day in Madrid', () => {
    const midnight = Date.parse('1997-04-08T00:00:00+02:00');
    const risen = Array.from({ length: 144 }, (_, step) =>
      signAt(ascendantAt(midnight + step * 10 * MINUTE, 40.42, -3.7)),
    );
    const changes = risen.filter((sign, step) => sign !== risen[step - 1]).slice(0, 12);
    const first = SIGNS.indexOf(risen[0]);
    expect(changes).toEqual([...SIGNS.slice(first), ...SIGNS.slice(0, first)]);
  });

  it('is the same on both sides of the date line', () => {
    fc.assert(
      fc.property(anyBirth, ({ instant, lat }) => {
        expect(arcBetween(ascendantAt(instant, lat, 180), ascendantAt(instant, lat, -180))).toBeCloseTo(0, 6);
      }),
    );
  });
});
