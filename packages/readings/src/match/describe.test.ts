import { LANGUAGES } from '@astro/contract';
import { castChart, compareCharts } from '@astro/jyotish';
import { describe, expect, it } from 'vitest';
import { seededBirths } from '../../../jyotish/test/births';
import { wordsFor } from '../words';
import { describeComparison } from './describe';

const TODAY = '2027-01-06';
const NAMES = { baseName: 'Asha', partnerName: 'Ravi' };
const people = seededBirths(40, 1).map((birth) => ({ chart: castChart(birth), gender: null }));
const compareAll = (options) =>
  people.flatMap((a, at) => people.slice(at + 1).map((b) => compareCharts(a, b, options)));
const comparisons = compareAll();

const inEnglish = (changes, names = NAMES) =>
  describeComparison({ ...comparisons[0], ...changes }, names, wordsFor('en', TODAY));

describe('describeComparison', () => {
  it.each([
    [0, 0, 'need care'],
    [17.5, 49, 'need care'],
    [18, 50, 'workable'],
    [24.5, 68, 'workable'],
    [25, 69, 'good'],
    [36, 100, 'excellent'],
  ])('scales %d points to %d', (points, score, verdict) => {
    expect(inEnglish({ points })).toMatchObject({ points, score, verdict: expect.stringContaining(verdict) });
  });

  it('gives each planet to its owner', () => {
    const { alignments, cautions } = inEnglish({
      alignments: [{ kind: 'conjunct', whose: 'partner', planet: 'jupiter', otherPlanet: 'moon' }],
      cautions: [{ kind: 'manglik', whose: 'base', from: ['ascendant', 'venus'] }],
    });
    expect(alignments[0]).toContain("Ravi's Jupiter shares a sign with Asha's Moon.");
    expect(cautions[0]).toContain("Counted from the ascendant and Venus, Asha's chart is Manglik");
  });

  it('keeps names as text', () => {
    const alignments = [{ kind: 'trine', whose: 'base', planet: 'sun', otherPlanet: 'sun' }];
    const [line] = inEnglish(
      { alignments },
      { baseName: '{otherName} $&', partnerName: '<b>Zoë</b>' },
    ).alignments;
    expect(line).toContain("{otherName} $&'s Sun and <b>Zoë</b>'s Sun");
  });

  it('says what was averaged and what an unknown time leaves open', () => {
    const certain = { averaged: false, timeUnknown: [], pointsRange: { lowest: 20, highest: 20 } };
    expect(inEnglish(certain).notes).toEqual([]);
    expect(
      inEnglish({ averaged: true, timeUnknown: ['partner'], pointsRange: { lowest: 12.5, highest: 28 } })
        .notes,
    ).toEqual([
      expect.stringContaining('both directions are averaged'),
      expect.stringContaining("Ravi's chart is cast for noon"),
      expect.stringContaining('from 12.5 to 28'),
    ]);
  });

  it('has no word of romance where one is a child', () => {
    const results = compareAll({ adults: false }).map((comparison) => inEnglish(comparison));
    expect(JSON.stringify(results)).not.toMatch(
      /marri|roman|attraction|affection|pleasure|spark|love|bride|manglik/i,
    );
  });

  it.each(LANGUAGES)('words every finding in %s, without repeats or empty slots', (language) => {
    const words = wordsFor(language, TODAY);
    for (const comparison of comparisons) {
      const { alignments, cautions, notes } = describeComparison(comparison, NAMES, words);
      const lines = [...alignments, ...cautions, ...notes];
      expect(new Set(lines).size).toBe(lines.length);
      expect(lines.join(' ')).not.toMatch(/[{}]|undefined/);
    }
  });
});
