import { NAKSHATRAS, SIGNS } from '@astro/contract';
import { describe, expect, it } from 'vitest';
import book from '../../test/fixtures/book-cases.json';
import { friendship, lordOf, placementAt } from '../sky';
import { scoreKootas, totalOf } from './kootas';
import { VASHYA, YONI } from './tables';

const moon = (longitude) => placementAt('moon', longitude);
const inStar = (index) => (index + 0.5) * (360 / 27);

function points(base, partner, groom = 'base') {
  const kootas = scoreKootas(moon(base), moon(partner), groom);
  const byName = Object.fromEntries(kootas.map(({ koota, points }) => [koota.replace('_m', 'M'), points]));
  return { ...byName, total: totalOf(kootas) };
}

const pairsOf = (items) => items.flatMap((_, a) => items.map((_, b) => [a, b]));

describe('ashtakoota', () => {
  const published = book.cases
    .filter(({ kind }) => kind === 'koota')
    .flatMap(({ id, input, expected }) =>
      input.pairs.map((pair, at) => ({ id, ...pair, expected: expected[at] })),
    );

  it.each(published)('$id: groom $groom.nakshatra, bride $bride.nakshatra', ({ groom, bride, expected }) => {
    expect(points(groom.moonLongitude, bride.moonLongitude)).toMatchObject(expected);
    expect(points(bride.moonLongitude, groom.moonLongitude, 'partner')).toMatchObject(expected);
  });

  it('averages the published totals of both directions when there is no groom', () => {
    // Ashwini with Rohini is 24.5 one way and 22.5 the other.
    expect(points(6, 46, null)).toMatchObject({ varna: 0.5, gana: 5.5, total: 23.5 });
  });

  it('scores tara for all 27 × 27 pairs', () => {
    // Vipat, Pratyari and Naidhana are these stars, counted from the birth star.
    const failing = [3, 5, 7, 12, 14, 16, 21, 23, 25];
    const passes = (from, to) => !failing.some((count) => (from + count - 1) % 27 === to);
    for (const [a, b] of pairsOf(NAKSHATRAS)) {
      expect(points(inStar(a), inStar(b)).tara).toBe(1.5 * (passes(a, b) + passes(b, a)));
    }
  });

  it('scores nadi by its zigzag through the stars', () => {
    const nadi = (star) => [0, 1, 2, 2, 1, 0][star % 6];
    for (const [a, b] of pairsOf(NAKSHATRAS))
      expect(points(inStar(a), inStar(b)).nadi).toBe(nadi(a) === nadi(b) ? 0 : 8);
  });

  it("scores bhakoot by the signs' distance, and graha maitri by their lords' friendship", () => {
    const maitri = {
      friendfriend: 5,
      friendneutral: 4,
      neutralneutral: 3,
      enemyfriend: 1,
      enemyneutral: 0.5,
      enemyenemy: 0,
    };
    for (const [a, b] of pairsOf(SIGNS)) {
      const [one, other] = [lordOf(SIGNS[a]), lordOf(SIGNS[b])];
      expect(points(a * 30 + 1, b * 30 + 1)).toMatchObject({
        bhakoot: [7, 0, 7, 7, 0, 0, 7, 0, 0, 7, 7, 0][Math.abs(a - b)],
        grahaMaitri: maitri[[friendship(one, other), friendship(other, one)].sort().join('')],
      });
    }
  });

  it('splits the vashya of Sagittarius and Capricorn at 15°', () => {
    const withAries = (longitude) => points(1, longitude).vashya;
    expect([254.99, 255, 284.99, 285].map(withAries)).toEqual([1, 2, 2, 1]);
  });

  it('has symmetric tables of vashya and yoni', () => {
    for (const rows of [Object.values(VASHYA), Object.values(YONI)]) {
      for (const [a, b] of pairsOf(rows)) expect(rows[a][b]).toBe(rows[b][a]);
    }
  });
});
