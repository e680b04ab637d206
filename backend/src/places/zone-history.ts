import type { Instant } from '@astro/contract';
import backzone from '../../data/backzone.json';
import { mainChanges, type ClockChange } from './zone-changes';

/** A stretch of one offset, in seconds east of UTC. It includes its start and excludes its end. */
interface Era {
  start: Instant;
  end: Instant;
  offset: number;
}

/**
 * The IANA database merges zones that have agreed since 1970 (Oslo into Berlin), and libraries ship only that. These
 * are the merged zones' own changes before 1970, as pairs of seconds: when the offset ended, and what it was.
 */
const BEFORE_1970: Record<string, number[][] | undefined> = backzone.zones;

const histories = new Map<string, Era[]>();

function changesOf(tz: string): ClockChange[] {
  const early = BEFORE_1970[tz]?.map(([until = 0, offset = 0]) => ({ end: until * 1000, offset }));
  return early ? [...early, ...mainChanges(tz).filter(({ end }) => end > 0)] : mainChanges(tz);
}

/** Every offset that the zone has had, in order. Throws a RangeError for an unknown zone. */
export function zoneHistory(tz: string): Era[] {
  const history =
    histories.get(tz) ??
    changesOf(tz).map((change, at, all) => ({ ...change, start: all[at - 1]?.end ?? -Infinity }));
  histories.set(tz, history);
  return history;
}
