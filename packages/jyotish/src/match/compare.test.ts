import { GENDERS, PLANETS, recordOf, SIGNS } from '@astro/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyBirth, birthAt } from '../../test/births';
import { castChart } from '../chart';
import { placementAt } from '../sky';
import { compareCharts } from './compare';
import { hardContacts, kindContacts } from './contacts';
import { manglikOf } from './manglik';

const TIMED = castChart(birthAt('2000-01-01T12:00:00Z'));

/** Each value is a longitude or a sign. What is not given is in Gemini, and the ascendant in Aries. */
function chartOf({ ascendant = 'aries', moonRange = null, ...given }) {
  const longitudeOf = (at = 'gemini') => (typeof at === 'number' ? at : SIGNS.indexOf(at) * 30 + 15);
  return {
    ...TIMED,
    birth: { ...TIMED.birth, timeKnown: !moonRange },
    ascendant: moonRange ? null : { sign: ascendant, degree: 15, longitude: longitudeOf(ascendant) },
    planets: recordOf(PLANETS, (planet) => placementAt(planet, longitudeOf(given[planet]))),
    moonRange,
  };
}

const compare = (a, b, options) =>
  compareCharts({ chart: chartOf(a), gender: 'male' }, { chart: chartOf(b), gender: 'female' }, options);

describe('doshas', () => {
  it.each([
    ['nadi', 'Ardra and Punarvasu in Gemini', 70, 85, 'distinct_moons'],
    ['nadi', 'Krittika in two signs', 28, 35, 'distinct_moons'],
    ['nadi', 'two padas of Ashwini', 1, 12, 'distinct_moons'],
    ['nadi', 'one pada of Ashwini', 1, 2, null],
    ['nadi', 'Ashwini and Hasta', 6, 166, null],
    ['bhakoot', 'Aries and Scorpio, both of Mars', 6, 220, 'friendly_lords'],
    ['bhakoot', 'Aries and Leo, of friends', 6, 140, 'friendly_lords'],
    ['bhakoot', 'Cancer and Gemini, a friendship not returned', 100, 70, null],
    ['gana', 'Ashwini and Magha', 6, 125, 'friendly_lords'],
    ['gana', 'Ashwini and Chitra, in navamsas of Mars and the Sun', 1, 174, 'friendly_navamsa_lords'],
    ['gana', 'Ashwini and Chitra, in navamsas of Mars and Mercury', 1, 178, null],
    ['graha_maitri', 'Leo and Aquarius', 140, 310, 'opposite_signs'],
    ['graha_maitri', 'Aries and Virgo', 1, 178, null],
  ])('%s of %s', (dosha, _moons, a, b, by) => {
    const { alignments, cautions, kootas } = compare({ moon: a }, { moon: b });
    expect([...alignments, ...cautions].filter((found) => found.dosha === dosha)).toEqual([
      by ? { kind: 'cancelled', dosha, by } : { kind: 'dosha', dosha },
    ]);
    expect(kootas.find(({ koota }) => koota === dosha).points).toBeLessThanOrEqual(1);
  });

  it('does not cancel by a pada that an unknown time leaves open', () => {
    const moonRange = { signs: ['aries'], nakshatras: ['ashwini'] };
    expect(compare({ moon: 1 }, { moon: 7, moonRange }).cautions).toContainEqual({
      kind: 'dosha',
      dosha: 'nadi',
    });
  });
});

describe('Manglik', () => {
  const MANGLIK = { mars: 'libra', jupiter: 'taurus', moon: 'cancer' };

  it('arises in six houses from the ascendant', () => {
    const houses = SIGNS.flatMap((mars, at) => (manglikOf(chartOf({ mars })) ? [at + 1] : []));
    expect(houses).toEqual([1, 2, 4, 7, 8, 12]);
    expect(manglikOf(chartOf(MANGLIK))).toEqual({ from: ['ascendant', 'moon'], eased: false });
  });

  it.each([
    ['its own sign', { mars: 'scorpio', jupiter: 'gemini' }],
    ['the 12th house in Libra', { ascendant: 'scorpio' }],
    ['the Moon beside it', { moon: 'libra' }],
    ["Jupiter's aspect", { jupiter: 'gemini' }],
    ['Venus in the ascendant', { venus: 'aries' }],
  ])('is eased by %s', (_cause, change) => {
    expect(manglikOf(chartOf({ ...MANGLIK, ...change })).eased).toBe(true);
  });

  it('counts from the Moon when the time is unknown', () => {
    const moonRange = { signs: ['cancer'], nakshatras: ['pushya'] };
    expect(manglikOf(chartOf({ ...MANGLIK, moonRange })).from).toEqual(['moon']);
  });

  it('is a caution on one side and an alignment on both', () => {
    expect(compare({}, MANGLIK).cautions).toContainEqual({
      kind: 'manglik',
      whose: 'partner',
      from: ['ascendant', 'moon'],
    });
    const both = compare(MANGLIK, MANGLIK);
    expect(both.alignments).toContainEqual({ kind: 'manglik_shared' });
    expect(both.cautions.map(({ kind }) => kind)).not.toContain('manglik');
  });
});

describe('contacts', () => {
  const between = (a, b) => ({ base: chartOf(a), partner: chartOf(b) });

  it.each([
    [{ jupiter: 'leo' }, { moon: 'leo' }, { kind: 'conjunct', planet: 'jupiter', otherPlanet: 'moon' }],
    [{ venus: 'libra' }, {}, { kind: 'in_house', planet: 'venus', house: 7 }],
    [{ sun: 'leo' }, { moon: 'aquarius' }, { kind: 'mutual_aspect', planet: 'sun', otherPlanet: 'moon' }],
    [{ jupiter: 'leo' }, { venus: 'aries' }, { kind: 'aspect', planet: 'jupiter', otherPlanet: 'venus' }],
    [{ moon: 1 }, { moon: 121 }, { kind: 'navamsa', planet: 'moon', otherPlanet: 'moon' }],
  ])('finds %o with %o', (a, b, found) => {
    expect(kindContacts(between(a, b), true)).toContainEqual({ ...found, whose: 'base' });
    expect(kindContacts(between({}, b), true)).not.toContainEqual({ ...found, whose: 'base' });
  });

  it('claims nothing of a Moon that changed sign, and says so', () => {
    const moonRange = { signs: ['cancer', 'leo'], nakshatras: ['ashlesha', 'magha'] };
    const onLeo = { jupiter: 'leo', saturn: 'leo', moon: 'aries' };
    expect(hardContacts(between(onLeo, { moon: 121 }))).toEqual([
      { kind: 'on_moon', whose: 'base', planet: 'saturn' },
    ]);

    const { alignments, cautions, pointsRange } = compare(onLeo, { moon: 121, moonRange });
    expect(cautions).toEqual([{ kind: 'uncertain_moon', whose: 'partner', ...moonRange }]);
    expect(alignments.filter(({ whose, otherPlanet }) => whose === 'base' && otherPlanet === 'moon')).toEqual(
      [],
    );
    expect(pointsRange.lowest).toBeLessThan(pointsRange.highest);
  });
});

describe('any two people', () => {
  const anyone = fc.record({ chart: anyBirth.map(castChart), gender: fc.constantFrom(...GENDERS, null) });

  it('score within bounds, and the same whoever is the base', () => {
    fc.assert(
      fc.property(anyone, anyone, (a, b) => {
        const { kootas, points, pointsRange, averaged } = compareCharts(a, b);
        expect(kootas.map(({ maxPoints }) => maxPoints)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
        expect(kootas.filter((koota) => !(koota.points >= 0 && koota.points <= koota.maxPoints))).toEqual([]);
        expect(points).toBeGreaterThanOrEqual(pointsRange.lowest);
        expect(points).toBeLessThanOrEqual(pointsRange.highest);
        expect(averaged).toBe([a.gender, b.gender].sort().join() !== 'female,male');
        expect(compareCharts(b, a).kootas).toEqual(kootas);
      }),
    );
  });

  it('have a range of totals that holds for any time of an unknown birth', () => {
    const untimed = anyBirth.map((birth) => ({ ...birth, timeKnown: false }));
    fc.assert(
      fc.property(anyone, untimed, fc.integer({ min: -720, max: 719 }), (a, birth, minutes) => {
        const against = (other) => compareCharts(a, { chart: castChart(other), gender: 'female' });
        const { lowest, highest } = against(birth).pointsRange;
        const { points } = against({ ...birth, instant: birth.instant + minutes * 60_000, timeKnown: true });
        expect(points).toBeGreaterThanOrEqual(lowest);
        expect(points).toBeLessThanOrEqual(highest);
      }),
      { numRuns: 1000 },
    );
  });

  it('hear nothing of Venus, the seventh house or Manglik where one is a child', () => {
    fc.assert(
      fc.property(anyone, anyone, (a, b) => {
        const { alignments, cautions } = compareCharts(a, b, { adults: false });
        expect(JSON.stringify([alignments, cautions])).not.toMatch(/venus|manglik|"house":7/);
      }),
    );
  });
});
