import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import type { Place } from '@astro/contract';
import { PATHS } from '../paths';
import { SortedTable } from './table';

/** `population, id, name, label, district, region, region code, lat, lon, zone`; the label is "1" to show the district. */
export const PLACES_FILE = join(PATHS.data, 'places.tsv.br');
/** `entry, folded name`, where an entry is twice the place's row, plus one if the name is not the place's own. */
export const NAMES_FILE = join(PATHS.data, 'place-names.tsv.br');

/** Another name must belong to a far larger place to come first: Madras is Chennai, but Zaragoza is not Tijuana. */
const OTHER_NAME_WEIGHT = 0.25;
const EXACT_BONUS = 1e9;

export interface Town {
  place: Place;
  district: string;
  region: string;
  /** GeoNames' code: the country's two letters, a stop, and the region's code. */
  regionCode: string;
}

export interface Candidate {
  row: number;
  /** The whole name was given, not only its start. */
  exact: boolean;
  /** The population, reduced for a name that is not the place's own. */
  weight: number;
}

let tables: { places: SortedTable; names: SortedTable } | undefined;

function readTable(file: string): SortedTable {
  return new SortedTable(brotliDecompressSync(readFileSync(file)));
}

/** Reads the list on the first call. */
export function loadGazetteer(): NonNullable<typeof tables> {
  return (tables ??= { places: readTable(PLACES_FILE), names: readTable(NAMES_FILE) });
}

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const countries = new Map<string, string>();

function countryName(code: string): string {
  if (!countries.has(code)) countries.set(code, countryNames.of(code) ?? code);
  return countries.get(code) ?? code;
}

export function townAt(row: number): Town {
  const [id = '', name, showsDistrict, district = '', region = '', regionCode = '', lat, lon, tz = ''] =
    loadGazetteer().places.cells(row);
  const label = [name, showsDistrict && district, region, countryName(regionCode.slice(0, 2))];
  return {
    place: {
      id,
      name: [...new Set(label)].filter(Boolean).join(', '),
      lat: Number(lat),
      lon: Number(lon),
      tz,
    },
    district,
    region,
    regionCode,
  };
}

export function placeById(id: string): Place | undefined {
  const { start, exactEnd } = loadGazetteer().places.find(id);
  return start < exactEnd ? townAt(start).place : undefined;
}

/** The best `count` places that have this folded name or, unless `exactOnly`, a name that begins with it. */
export function candidatesFor(key: string, count: number, exactOnly = false): Candidate[] {
  const { places, names } = loadGazetteer();
  const { start, exactEnd, end } = names.find(key);
  let scores = new Map<number, number>();
  const best = (): [number, number][] => [...scores].sort((a, b) => b[1] - a[1]).slice(0, count);

  // One letter opens tens of thousands of names, so only those that can still make the list are kept.
  let cutoff = -1;
  for (let at = start; at < (exactOnly ? exactEnd : end); at++) {
    const entry = names.numbers[at] ?? 0;
    const row = entry >>> 1;
    const weight = ((places.numbers[row] ?? 0) + 1) * (entry & 1 ? OTHER_NAME_WEIGHT : 1);
    const score = at < exactEnd ? EXACT_BONUS + weight : weight;
    if (score <= cutoff || score <= (scores.get(row) ?? -1)) continue;
    if (scores.set(row, score).size === 2 * count) {
      const kept = best();
      cutoff = kept.at(-1)?.[1] ?? cutoff;
      scores = new Map(kept);
    }
  }
  return best().map(([row, score]) => ({ row, exact: score >= EXACT_BONUS, weight: score % EXACT_BONUS }));
}
