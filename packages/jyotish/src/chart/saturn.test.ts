import { dateAtOffset, SIGNS } from '@astro/contract';
import { expect, it } from 'vitest';
import { saturnIntervals, saturnPhaseOf } from './saturn';

const datesOf = ({ phase, start, end }) => [phase, dateAtOffset(start, 0), dateAtOffset(end, 0)];

it('names the phase for each house of Saturn from the Moon', () => {
  const phases = SIGNS.map((sign) => [sign, saturnPhaseOf('aries', sign)]).filter(([, phase]) => phase);
  expect(Object.fromEntries(phases)).toEqual({
    pisces: 'rising',
    aries: 'peak',
    taurus: 'setting',
    cancer: 'kantaka',
    scorpio: 'ashtama',
  });
});

// The dates are Saturn's ingresses in Swiss Ephemeris 2.10.03.
it('follows Saturn back and forth through a Sade Sati, giving whole stays', () => {
  expect(
    saturnIntervals('capricorn', { start: Date.UTC(2017, 2, 1), end: Date.UTC(2024, 0, 1) }).map(datesOf),
  ).toEqual([
    ['rising', '2017-01-26', '2017-06-20'],
    ['rising', '2017-10-26', '2020-01-24'],
    ['peak', '2020-01-24', '2022-04-29'],
    ['setting', '2022-04-29', '2022-07-12'],
    ['peak', '2022-07-12', '2023-01-17'],
    ['setting', '2023-01-17', '2025-03-29'],
  ]);
});

it('is empty while Saturn is elsewhere', () => {
  expect(saturnIntervals('capricorn', { start: Date.UTC(2025, 3, 1), end: Date.UTC(2027, 5, 1) })).toEqual(
    [],
  );
});
