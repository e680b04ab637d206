import { DAY_MS, dateAtOffset, type Instant, type LocalDate } from './calendar';

// For the zones of devices, around the present. Births need each zone's whole history, which `Intl` lacks.

const formats = new Map<string, Intl.DateTimeFormat>();

/** Throws a RangeError for an unknown zone. */
function formatOf(zone: string): Intl.DateTimeFormat {
  // Names ignore case, so one entry serves every spelling and the map stays small.
  const key = zone.toLowerCase();
  let format = formats.get(key);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', { timeZone: zone, timeZoneName: 'longOffset' });
    formats.set(key, format);
  }
  return format;
}

export function isZone(zone: string): boolean {
  try {
    formatOf(zone);
    return true;
  } catch {
    return false;
  }
}

/** Seconds east of UTC. */
function offsetInZone(instant: Instant, zone: string): number {
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(formatOf(zone).format(instant)) ?? [];
  return (sign === '-' ? -60 : 60) * (Number(hours) * 60 + Number(minutes));
}

export function dateInZone(instant: Instant, zone: string): LocalDate {
  return dateAtOffset(instant, offsetInZone(instant, zone));
}

export function noonInZone(date: LocalDate, zone: string): Instant {
  const noonUtc = Date.parse(date) + DAY_MS / 2;
  const guess = noonUtc - offsetInZone(noonUtc, zone) * 1000;
  return noonUtc - offsetInZone(guess, zone) * 1000;
}
