import { PLANETS, recordOf, SIGNS } from '@astro/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyBirth } from '../../../test/births';
import book from '../../../test/fixtures/book-cases.json';
import { skyWith } from '../../../test/skies';
import { castChart } from '../cast';
import { findYogas } from '.';
import { YOGA_KEYS } from './keys';

/** Aries rises, and a planet that a case does not place waits in Gemini, the 3rd house. */
const BLANK = { ascendant: 'aries', ...recordOf(PLANETS, () => 'gemini'), ketu: 'sagittarius' };

function yogasOf(places) {
  const chart = { ...BLANK, ...places };
  return Object.fromEntries(
    findYogas(skyWith(chart), chart.ascendant).map(({ key, planets }) => [key, planets]),
  );
}

/** A chart that has the yoga, the planets that form it, and the change that makes it a near miss. */
// prettier-ignore
const CASES = {
  hamsa: [{ jupiter: 'cancer' }, ['jupiter'], { jupiter: 'sagittarius' }],
  malavya: [{ venus: 'libra' }, ['venus'], { venus: 'taurus' }],
  ruchaka: [{ mars: 'capricorn' }, ['mars'], { mars: 'scorpio' }],
  bhadra: [{ ascendant: 'gemini', mercury: 'virgo' }, ['mercury'], { ascendant: 'taurus' }],
  shasha: [{ saturn: 'libra' }, ['saturn'], { saturn: 'cancer' }],
  dharma_karmadhipati: [{ jupiter: 'leo', saturn: 'aquarius' }, ['jupiter', 'saturn'], { saturn: 'sagittarius' }],
  lakshmi: [{ jupiter: 'cancer', mars: 'leo' }, ['jupiter', 'mars'], { mars: 'virgo' }],
  gajakesari: [{ moon: 'leo', jupiter: 'leo' }, ['moon', 'jupiter'], { jupiter: 'virgo' }],
  raja: [{ sun: 'leo', moon: 'leo', mars: 'taurus', jupiter: 'pisces', venus: 'cancer', saturn: 'libra' }, ['moon', 'sun'], { moon: 'gemini' }],
  yogakaraka: [{ ascendant: 'taurus', saturn: 'aquarius' }, ['saturn'], { saturn: 'pisces' }],
  saraswati: [{ mercury: 'taurus', venus: 'aries', jupiter: 'sagittarius' }, ['mercury', 'jupiter', 'venus'], { jupiter: 'capricorn' }],
  adhi: [{ moon: 'aries', mercury: 'virgo', venus: 'libra', jupiter: 'scorpio' }, ['moon', 'mercury', 'jupiter', 'venus'], { jupiter: 'sagittarius' }],
  maha_parivartana: [{ sun: 'cancer', moon: 'leo' }, ['sun', 'moon'], { ascendant: 'pisces' }],
  dhana: [{ sun: 'leo', venus: 'leo', jupiter: 'pisces' }, ['venus', 'sun'], { venus: 'cancer' }],
  neecha_bhanga: [{ sun: 'libra', venus: 'capricorn' }, ['sun', 'venus'], { venus: 'sagittarius' }],
  chamara: [{ mars: 'capricorn', jupiter: 'virgo' }, ['mars', 'jupiter'], { jupiter: 'leo' }],
  kalanidhi: [{ jupiter: 'leo', mercury: 'aquarius', venus: 'leo' }, ['mercury', 'jupiter', 'venus'], { mercury: 'pisces' }],
  parvata: [{ jupiter: 'cancer' }, ['jupiter'], { saturn: 'scorpio' }],
  shankha: [{ mars: 'aries' }, ['sun', 'mercury', 'mars'], { mercury: 'cancer' }],
  lagnadhi: [{ mercury: 'libra', venus: 'scorpio' }, ['mercury', 'venus'], { saturn: 'leo' }],
  amala: [{ venus: 'capricorn' }, ['venus'], { saturn: 'capricorn' }],
  vasumati: [{ moon: 'aries', jupiter: 'aquarius' }, ['moon', 'mercury', 'jupiter', 'venus'], { jupiter: 'pisces' }],
  chandra_mangala: [{ moon: 'leo', mars: 'leo' }, ['moon', 'mars'], { mars: 'virgo' }],
  budha_aditya: [{ sun: 61, mercury: 80 }, ['sun', 'mercury'], { mercury: 70 }],
  guru_mangala: [{ jupiter: 'leo', mars: 'aquarius' }, ['jupiter', 'mars'], { mars: 'sagittarius' }],
  shubha_kartari: [{ jupiter: 'pisces', venus: 'taurus' }, ['jupiter', 'venus'], { mars: 'taurus' }],
  harsha: [{ mercury: 'scorpio' }, ['mercury'], { mercury: 'libra' }],
  sarala: [{ mars: 'pisces' }, ['mars'], { mars: 'aquarius' }],
  vimala: [{ jupiter: 'virgo' }, ['jupiter'], { jupiter: 'leo' }],
  durudhara: [{ moon: 'libra', mars: 'virgo', saturn: 'scorpio' }, ['moon', 'mars', 'saturn'], { saturn: 'sagittarius' }],
  sunapha: [{ moon: 'libra', mars: 'scorpio' }, ['moon', 'mars'], { mars: 'gemini', sun: 'scorpio' }],
  anapha: [{ moon: 'libra', saturn: 'virgo' }, ['moon', 'saturn'], { saturn: 'gemini', rahu: 'virgo', ketu: 'pisces' }],
  ubhayachari: [{ mercury: 'taurus', venus: 'cancer' }, ['sun', 'mercury', 'venus'], { venus: 'leo' }],
  vesi: [{ venus: 'cancer' }, ['sun', 'venus'], { venus: 'gemini', moon: 'cancer' }],
  vasi: [{ mercury: 'taurus' }, ['sun', 'mercury'], { mercury: 'gemini' }],
};

describe.each(YOGA_KEYS)('%s', (key) => {
  const [places, planets, change] = CASES[key];
  it('is found, with its planets', () => expect(yogasOf(places)[key]).toEqual(planets));
  it('is absent from a near miss', () => expect(yogasOf({ ...places, ...change })).not.toHaveProperty(key));
});

it.each(book.cases.filter(({ kind }) => kind === 'yoga'))(
  'finds $id in the charts of the book',
  ({ input, expected }) => {
    for (const chart of input.charts) expect(yogasOf(chart)).toHaveProperty(expected.yoga);
  },
);

it('links lords by an exchange of signs too', () => {
  expect(yogasOf({ jupiter: 'capricorn', saturn: 'sagittarius' })).toHaveProperty('dharma_karmadhipati');
});

it('finds Chamara where two benefics share the 9th', () => {
  expect(yogasOf({ mercury: 'sagittarius', venus: 'sagittarius' }).chamara).toEqual(['mercury', 'venus']);
});

describe('a lesser yoga', () => {
  it.each([
    ['durudhara', ['sunapha', 'anapha']],
    ['ubhayachari', ['vesi', 'vasi']],
  ])('is left out beside %s', (greater, lesser) => {
    for (const key of lesser) expect(yogasOf(CASES[greater][0])).not.toHaveProperty(key);
  });

  it('is listed only when other planets form it', () => {
    const places = { ...CASES.raja[0], moon: 'gemini', jupiter: 'pisces', saturn: 'pisces' };
    expect(yogasOf(places)).toHaveProperty('dharma_karmadhipati');
    expect(yogasOf(places)).not.toHaveProperty('raja');
    expect(yogasOf({ ...places, moon: 'leo' }).raja).toEqual(['moon', 'sun']);
  });
});

it('lists yogas by importance, each with distinct planets', () => {
  fc.assert(
    fc.property(anyBirth, (birth) => {
      const { yogas } = castChart(birth);
      const keys = yogas.map(({ key }) => key);
      expect(keys).toEqual(YOGA_KEYS.filter((key) => keys.includes(key)));
      for (const { planets } of yogas)
        expect(planets.length > 0 && new Set(planets).size === planets.length).toBe(true);
    }),
  );
});

it('claims with an unknown time only yogas that hold for every ascendant', () => {
  fc.assert(
    fc.property(anyBirth, (birth) => {
      const { yogas, planets } = castChart({ ...birth, timeKnown: false });
      for (const sign of SIGNS) expect(findYogas(planets, sign)).toEqual(expect.arrayContaining(yogas));
    }),
  );
});
