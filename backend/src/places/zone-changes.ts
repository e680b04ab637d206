import type { Instant } from '@astro/contract';
import moment from 'moment-timezone';

/** An offset, in seconds east of UTC, and the instant at which it ended. */
export interface ClockChange {
  end: Instant;
  offset: number;
}

/** A zone's offsets by the main IANA database. */
export function mainChanges(tz: string): ClockChange[] {
  const zone = moment.tz.zone(tz);
  if (!zone) throw new RangeError('Unknown time zone');
  // moment counts fractional minutes west. Subtracting from 0 avoids a negative zero.
  return zone.untils.map((end, at) => ({
    end: Math.round(end / 1000) * 1000,
    offset: 0 - Math.round((zone.offsets[at] ?? 0) * 60),
  }));
}
