import type { Place } from '@astro/contract';
import { areaFit } from './areas';
import { foldWords, keyOfWords } from './fold';
import { candidatesFor, townAt, type Candidate } from './gazetteer';

const RESULTS = 10;
/** How many places of one name are checked against a region. The commonest name has fewer. */
const NAMESAKES = 400;
/** Before a region, a shorter name must be whole: otherwise "a b" would try half the list. */
const SHORTEST_UNFINISHED_NAME = 4;

/** The kinds of result, best first. Within one kind, the larger place comes first. */
const TIER = { exact: 0, unfinishedArea: 1, unfinishedName: 2, unfinishedBoth: 3 };

interface Hit extends Candidate {
  tier: number;
}

function named(words: string[]): Hit[] {
  const key = keyOfWords(words);
  if (!key) return [];
  return candidatesFor(key, RESULTS).map((found) => ({
    ...found,
    tier: found.exact ? TIER.exact : TIER.unfinishedName,
  }));
}

function namedIn(words: string[], areaWords: string[]): Hit[] {
  const key = keyOfWords(words);
  const area = keyOfWords(areaWords);
  return candidatesFor(key, NAMESAKES, key.length < SHORTEST_UNFINISHED_NAME).flatMap((found) => {
    const fit = areaFit(townAt(found.row), area);
    if (fit === 'none') return [];
    if (fit === 'whole') return { ...found, tier: found.exact ? TIER.exact : TIER.unfinishedName };
    return { ...found, tier: found.exact ? TIER.unfinishedArea : TIER.unfinishedBoth };
  });
}

/** Without a comma, the name may end at any word. */
function readWords(words: string[]): Hit[] {
  const hits = named(words);
  for (let cut = 1; cut < words.length; cut++) {
    // While "New Y" is being typed, it is the start of a name sooner than New in some region.
    const inArea = namedIn(words.slice(0, cut), words.slice(cut));
    hits.push(
      ...inArea.map((hit) => (hit.tier === TIER.exact ? hit : { ...hit, tier: TIER.unfinishedBoth })),
    );
  }
  // Chinese, Japanese and Russian addresses begin with the larger area.
  for (let cut = 1; cut < words.length && hits.length === 0; cut++) {
    hits.push(...namedIn(words.slice(cut), words.slice(0, cut)).filter(({ tier }) => tier === TIER.exact));
  }
  return hits;
}

/** Tries the readings of "name, area, area" from the fullest to the loosest, and keeps the first that finds a place. */
function readParts(name: string[], areas: string[][]): Hit[] {
  const last = areas.at(-1) ?? [];
  const readings = [
    () => namedIn(name, areas.flat()),
    () => namedIn(last, [name, ...areas.slice(0, -1)].flat()).filter(({ tier }) => tier === TIER.exact),
    // A region may be misspelt, renamed or in a script that the list lacks. Each result shows its own.
    () => namedIn(name, areas[0] ?? []),
    () => namedIn(name, last),
    () => readWords(name),
  ];
  for (const read of readings) {
    const hits = read();
    if (hits.length > 0) return hits;
  }
  return [];
}

/** Up to ten places for what a person typed, best first: an exact name, then the larger place. */
export function searchPlaces(query: string): Place[] {
  const [name = [], ...areas] = query
    .split(/[,，、;]/)
    .map(foldWords)
    .filter((words) => words.length > 0);
  const hits = areas.length > 0 ? readParts(name, areas) : readWords(name);
  hits.sort((a, b) => a.tier - b.tier || b.weight - a.weight);
  const rows = [...new Set(hits.map(({ row }) => row))];
  return rows.slice(0, RESULTS).map((row) => townAt(row).place);
}
