import { DAY_MS, type BirthClock, type LocalDate } from '@astro/contract';
import { zoneHistory } from './zone-history';

/**
 * The offsets from UTC that a clock time can have meant in a zone, in seconds east. The instant is the clock time
 * minus the offset. For a time that the clocks skipped, they are the offsets on either side of the jump.
 */
export function readBirthClock(tz: string, date: LocalDate, time: string): BirthClock {
  const clock = Date.parse(`${date}T${time}Z`);
  // No offset reaches a day, so no other era can hold this clock time.
  const near = zoneHistory(tz).filter(({ start, end }) => start <= clock + DAY_MS && end > clock - DAY_MS);
  const offsets = near
    .filter(({ start, end, offset }) => start + offset * 1000 <= clock && clock < end + offset * 1000)
    .map(({ offset }) => offset);
  if (offsets.length > 0) return { kind: offsets.length > 1 ? 'repeated' : 'plain', offsets };

  const after = near.find(({ start, offset }) => clock < start + offset * 1000);
  const before = near.findLast(({ end, offset }) => end + offset * 1000 <= clock);
  if (!after || !before) throw new RangeError('Not a date and time');
  return { kind: 'skipped', offsets: [after.offset, before.offset] };
}
