// Compares readBirthClock with Python's zoneinfo in every zone of the list. The system's tzdata must include backzone.
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { isDeepStrictEqual } from 'node:util';
import type { BirthClock } from '@astro/contract';
import { readBirthClock } from '../src/places';
import { loadGazetteer, townAt } from '../src/places/gazetteer';

const zones = new Set(Array.from(loadGazetteer().places.numbers, (_, row) => townAt(row).place.tz));
const script = fileURLToPath(new URL('check-birth-clock.py', import.meta.url));
const output = execFileSync('python3', [script], {
  input: [...zones].join('\n'),
  encoding: 'utf8',
  maxBuffer: 2 ** 28,
});

const cases = output
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line) as [tz: string, date: string, time: string, expected: BirthClock]);
const wrong = cases.filter(
  ([tz, date, time, expected]) => !isDeepStrictEqual(readBirthClock(tz, date, time), expected),
);

for (const miss of wrong.slice(0, 20)) console.log(JSON.stringify(miss));
console.log(`${wrong.length} of ${cases.length} clock times differ, in ${zones.size} zones.`);
process.exitCode = wrong.length > 0 ? 1 : 0;
