import { recordOf, PLANETS } from '@astro/contract';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { anyBirth, birthAt } from '../../test/births';
import book from '../../test/fixtures/book-cases.json';
import { skyWith } from '../../test/skies';
import { RULERS, skyAt } from '../sky';
import { ashtakavargaOf } from './ashtakavarga';
import { aspectedSigns } from './aspects';
import { castChart } from './cast';

const casesOf = (wanted) => book.cases.filter(({ kind }) => kind === wanted);
const total = (points) => points.reduce((sum, each) => sum + each);
const unknownTime = (noon) => castChart({ ...birthAt(noon), timeKnown: false });

afterEach(() => vi.unstubAllEnvs());

describe('castChart', () => {
  it("gives the book's signs and ashtakavarga from the birth alone", () => {
    const { input, expected } = book.cases.find(({ id }) => id === 'ashtakavarga-chart-7');
    const { ascendant, planets, ashtakavarga } = castChart(birthAt(input.birth, input.lat, input.lon));
    expect({ ascendant: ascendant.sign, ...recordOf(PLANETS, (planet) => planets[planet].sign) }).toEqual(
      input.signs,
    );
    expect(ashtakavarga).toEqual(expected);
  });

  it("does not depend on the computer's zone", () => {
    const [inLondon, inKolkata] = ['Europe/London', 'Asia/Kolkata'].map((zone) => {
      vi.stubEnv('TZ', zone);
      return castChart(birthAt('1992-07-10T08:00:00+05:30', 18.52, 73.86));
    });
    expect(inLondon).toEqual(inKolkata);
  });

  it('survives being stored as JSON', () => {
    fc.assert(
      fc.property(anyBirth, (birth) => {
        const chart = castChart(birth);
        expect(JSON.parse(JSON.stringify(chart))).toEqual(chart);
      }),
    );
  });

  it.each([{ instant: NaN }, { lat: 91 }, { lon: -181 }, { lat: NaN }])('refuses %o', (fault) => {
    expect(() => castChart({ ...birthAt('2000-01-01T12:00:00Z'), ...fault })).toThrow(RangeError);
  });
});

describe('with an unknown time', () => {
  it('has no ascendant or ashtakavarga', () => {
    expect(unknownTime('1990-05-17T12:00:00+05:30')).toMatchObject({ ascendant: null, ashtakavarga: null });
  });

  // Swiss Ephemeris has the Moon entering Sagittarius at 21:37 UTC on 5 January 2027.
  it("records a change of the Moon's sign only if it falls on the birthplace's day", () => {
    expect(unknownTime('2027-01-05T12:00:00Z').moonRange).toEqual({
      signs: ['scorpio', 'sagittarius'],
      nakshatras: ['jyeshtha', 'mula'],
    });
    expect(unknownTime('2027-01-05T12:00:00+05:30').moonRange.signs).toEqual(['scorpio']);
  });

  it("covers the Moon's place at every hour of the day", () => {
    fc.assert(
      fc.property(anyBirth, fc.integer({ min: -12, max: 11 }), (birth, hours) => {
        const { moonRange } = castChart({ ...birth, timeKnown: false });
        const { moon } = skyAt(birth.instant + hours * 3_600_000);
        expect(moonRange.signs).toContain(moon.sign);
        expect(moonRange.nakshatras).toContain(moon.nakshatra);
      }),
    );
  });
});

describe('ashtakavarga', () => {
  it.each(casesOf('ashtakavarga'))('gives $id', ({ input: { signs }, expected }) => {
    expect(ashtakavargaOf(skyWith(signs), signs.ascendant)).toMatchObject(expected);
  });

  it('always has the classical totals', () => {
    fc.assert(
      fc.property(anyBirth, (birth) => {
        const { bhinna, sarva } = castChart({ ...birth, timeKnown: true }).ashtakavarga;
        expect(RULERS.map((planet) => total(bhinna[planet]))).toEqual([48, 49, 39, 54, 56, 52, 39]);
        expect(total(sarva)).toBe(337);
      }),
    );
  });
});

it.each(casesOf('drishti'))(
  'gives the aspects of $id, and none to the nodes',
  ({ input: { signs }, expected }) => {
    expect(recordOf(PLANETS, (planet) => aspectedSigns(planet, signs[planet]))).toEqual({
      ...expected,
      rahu: [],
      ketu: [],
    });
  },
);
