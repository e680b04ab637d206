// Writes data/backzone.json from the system's time zone files, which must include IANA's backzone, as Debian's do.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import moment from 'moment-timezone';
import { PATHS } from '../src/paths';
import { mainChanges, type ClockChange } from '../src/places/zone-changes';

const FIRST_YEAR = 1899;

/** zdump writes `+05`, `+0530` or `-001932`, and times as `23`, `23:30` or `23:30:15`. */
function secondsOf(text: string): number {
  const [hours = 0, minutes = 0, seconds = 0] = text.match(/\d\d/g)?.map(Number) ?? [];
  const total = hours * 3600 + minutes * 60 + seconds;
  return text.startsWith('-') ? 0 - total : total;
}

function systemChanges(tz: string): ClockChange[] {
  const dump = execFileSync('zdump', ['-i', '-c', `${FIRST_YEAR},1971`, tz], { encoding: 'utf8' });
  // After the zone's name, each line has the local date and time at which an offset began, and that offset.
  const eras = dump
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => {
      const [date = '', time = '', written = ''] = line.split('\t');
      const offset = secondsOf(written);
      return { start: Date.parse(date) + (secondsOf(time) - offset) * 1000, offset };
    });
  return eras.map(({ offset }, at) => ({ end: eras[at + 1]?.start ?? Infinity, offset }));
}

/** Pairs of seconds up to 1970, without the changes that only renamed an offset. */
function before1970(changes: ClockChange[]): number[][] {
  return changes
    .filter(({ end }, at) => end > Date.UTC(FIRST_YEAR, 0) && (changes[at - 1]?.end ?? -1) < 0)
    .filter(({ offset }, at, all) => offset !== all[at + 1]?.offset)
    .map(({ end, offset }) => [Math.min(end, 0) / 1000, offset]);
}

const header = readFileSync('/usr/share/zoneinfo/tzdata.zi', 'utf8').slice(0, 200);
if (!header.includes('backzone')) throw new Error("This system's tzdata was built without backzone.");

const zones = moment.tz
  .names()
  .filter((tz) =>
    /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//.test(tz),
  )
  .map((tz) => [tz, before1970(systemChanges(tz))] as const)
  .filter(([tz, changes]) => !isDeepStrictEqual(changes, before1970(mainChanges(tz))));

const source = `IANA time zone database ${/version (\w+)/.exec(header)?.[1]} with backzone (public domain)`;
const lines = zones.map(([tz, changes]) => `"${tz}":${JSON.stringify(changes)}`);
writeFileSync(
  join(PATHS.data, 'backzone.json'),
  `{"source":"${source}","zones":{\n${lines.join(',\n')}\n}}\n`,
);
console.log(`${zones.length} zones have a history of their own before 1970.`);
