import { NAKSHATRAS, SIGNS } from '@astro/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import book from '../../test/fixtures/book-cases.json';
import { friendship } from './dignity';
import { placementAt } from './placement';
import { houseFrom, signOfHouse } from './zodiac';

describe('placementAt', () => {
  it.each([
    [0, 'aries', 'ashwini', 1],
    [29.9999, 'aries', 'krittika', 1],
    [30, 'taurus', 'krittika', 2],
    [40, 'taurus', 'rohini', 1],
    [120, 'leo', 'magha', 1],
    [359.9999, 'pisces', 'revati', 4],
    [360, 'aries', 'ashwini', 1],
    [-1e-15, 'aries', 'ashwini', 1],
  ])('puts %d° in %s, %s, pada %d', (longitude, sign, nakshatra, pada) => {
    expect(placementAt('moon', longitude)).toMatchObject({ sign, nakshatra, pada });
  });

  it("gives the book's navamsas", () => {
    const { input, expected } = book.cases.find(({ kind }) => kind === 'navamsa');
    expect(input.longitudes.map((longitude) => placementAt('sun', longitude).navamsa)).toEqual(
      expected.signs,
    );
  });

  it('gives a sign, degree, nakshatra and pada that lead back to the longitude', () => {
    fc.assert(
      fc.property(fc.double({ min: -720, max: 720, noNaN: true }), (degrees) => {
        const { longitude, sign, degree, nakshatra, pada } = placementAt('mars', degrees);
        expect(SIGNS.indexOf(sign) * 30 + degree).toBeCloseTo(longitude, 9);
        const padaMiddle = ((NAKSHATRAS.indexOf(nakshatra) * 4 + pada - 0.5) * 10) / 3;
        expect(Math.abs(longitude - padaMiddle)).toBeLessThan(5 / 3 + 1e-9);
      }),
    );
  });

  it.each([
    ['sun', 'aries', 29, 'exalted'],
    ['sun', 'libra', 0, 'debilitated'],
    ['sun', 'leo', 19.9, 'moolatrikona'],
    ['sun', 'leo', 20, 'own'],
    ['sun', 'gemini', 5, 'neutral'],
    ['moon', 'taurus', 2.9, 'exalted'],
    ['moon', 'taurus', 3, 'moolatrikona'],
    ['moon', 'cancer', 5, 'own'],
    ['moon', 'gemini', 5, 'friend'],
    ['mercury', 'cancer', 5, 'enemy'],
    ['mercury', 'virgo', 14.9, 'exalted'],
    ['mercury', 'virgo', 15, 'moolatrikona'],
    ['mercury', 'virgo', 20, 'own'],
    ['mars', 'cancer', 5, 'debilitated'],
    ['jupiter', 'sagittarius', 10, 'own'],
    ['venus', 'pisces', 5, 'exalted'],
    ['saturn', 'aries', 5, 'debilitated'],
    ['rahu', 'taurus', 5, 'exalted'],
    ['ketu', 'taurus', 5, 'debilitated'],
    ['rahu', 'aquarius', 5, 'neutral'],
  ])('finds %s in %s at %d° %s', (planet, sign, degree, dignity) => {
    expect(placementAt(planet, SIGNS.indexOf(sign) * 30 + degree).dignity).toBe(dignity);
  });

  it.each([
    ['moon', false, 12],
    ['mars', false, 17],
    ['mercury', false, 14],
    ['mercury', true, 12],
    ['jupiter', false, 11],
    ['venus', false, 10],
    ['venus', true, 8],
    ['saturn', false, 15],
  ])(
    'finds %s (retrograde: %s) combust within %d° of the Sun, across 0° Aries too',
    (planet, retrograde, orb) => {
      const combustAt = (gap) => placementAt(planet, 2 + gap, { retrograde, sunLongitude: 2 }).combust;
      expect([-orb - 0.1, -orb + 0.1, orb - 0.1, orb + 0.1].map(combustAt)).toEqual([
        false,
        true,
        true,
        false,
      ]);
    },
  );

  it.each(['sun', 'rahu', 'ketu'])('never finds %s combust', (planet) => {
    expect(placementAt(planet, 100, { sunLongitude: 100 }).combust).toBe(false);
  });
});

it('counts houses inclusively, and back again', () => {
  expect([houseFrom('leo', 'leo'), houseFrom('pisces', 'aries'), houseFrom('aries', 'pisces')]).toEqual([
    1, 2, 12,
  ]);
  for (const from of SIGNS) for (const to of SIGNS) expect(signOfHouse(from, houseFrom(from, to))).toBe(to);
});

it('knows that friendship need not be returned', () => {
  expect([friendship('moon', 'mercury'), friendship('mercury', 'moon')]).toEqual(['friend', 'enemy']);
});
