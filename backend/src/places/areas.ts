import { LANGUAGES } from '@astro/contract';
import { COUNTRY_ALIASES, REGION_ALIASES } from './area-aliases';
import { foldWords, keyOf, keyOfWords } from './fold';
import type { Town } from './gazetteer';

/** How well some words name a town's district, region and country. A partial fit ends in an unfinished name. */
export type Fit = 'whole' | 'partial' | 'none';

const COUNTRY_NAMES = LANGUAGES.map((language) => new Intl.DisplayNames(language, { type: 'region' }));

/** Words that say what kind of area it is: "Cook County", "State of Berlin". */
const AREA_WORDS = new Set(
  'state of province provincia de region county district division oblast prefecture department'.split(' '),
);

function areaKeys(name: string): string[] {
  const words = foldWords(name);
  return [keyOfWords(words), keyOfWords(words.filter((word) => !AREA_WORDS.has(word)))];
}

// Both hold one entry for each area of the list at most.
const countryKeys = new Map<string, string[]>();
const localKeys = new Map<string, string[]>();

function remembered(cache: Map<string, string[]>, id: string, list: () => string[]): string[] {
  const keys = cache.get(id) ?? [...new Set(list())].filter(Boolean);
  cache.set(id, keys);
  return keys;
}

function keysAround({ district, region, regionCode }: Town): string[] {
  const [country = '', code = ''] = regionCode.split('.');
  const local = remembered(localKeys, `${regionCode} ${district}`, () => [
    ...areaKeys(district),
    ...areaKeys(region),
    ...(REGION_ALIASES[regionCode] ?? '').split(',').map(keyOf),
    // In the United States, GeoNames' code is the postal one.
    country === 'US' ? keyOf(code) : '',
  ]);
  const national = remembered(countryKeys, country, () =>
    [
      ...COUNTRY_NAMES.map((names) => names.of(country) ?? ''),
      ...(COUNTRY_ALIASES[country] ?? '').split(','),
    ].map(keyOf),
  );
  return [...local, ...national];
}

/** Nobody gives more than district, region and country; the bound keeps a long query quick. */
const MOST_AREAS = 3;

function fitOf(text: string, keys: string[], countryCode: string, areasLeft: number): Fit {
  if (text === '') return 'whole';
  if (areasLeft === 0) return 'none';
  // A country's code fits only partly, so that "Richmond, CA" is in California before it is in Canada.
  let fit: Fit = text === countryCode ? 'partial' : 'none';
  for (const [at, key] of keys.entries()) {
    if (text.startsWith(key)) {
      const after = text.slice(key.length).replace(/^[省県府市]/, '');
      const rest = fitOf(after, keys.toSpliced(at, 1), countryCode, areasLeft - 1);
      if (rest === 'whole') return rest;
      if (rest === 'partial') fit = rest;
    } else if (key.startsWith(text)) fit = 'partial';
  }
  return fit;
}

/** Reads folded text as the names of the town's district, region and country, any of them in any order. */
export function areaFit(town: Town, text: string): Fit {
  return fitOf(text, keysAround(town), town.regionCode.slice(0, 2).toLowerCase(), MOST_AREAS);
}
