import { birthErrors, type LocalDate, type Place, type ProfilePatch } from '@astro/contract';
import type { Birth } from '@astro/jyotish';
import type { ProfileRow } from '../db/schema';
import { ApiError, invalidFields, refuseFaults } from '../errors';
import { placeById, readBirthClock } from '../places';

/** The columns that a chart is cast from. */
export type BirthData = Pick<
  ProfileRow,
  'birthDate' | 'birthTime' | 'placeId' | 'placeName' | 'lat' | 'lon' | 'tz' | 'utcOffsetSeconds'
>;

const UNKNOWN_TIME = '12:00';

/** A stored birthplace stays as it was saved, even if a later list of places drops or moves it. */
function placeOf(placeId: string, stored: BirthData | undefined): Place {
  const place =
    placeId === stored?.placeId ? { ...stored, id: placeId, name: stored.placeName } : placeById(placeId);
  if (!place) throw invalidFields({ placeId: 'unknown_place' });
  return place;
}

function offsetOfZone(tz: string, birthDate: LocalDate, birthTime: string | null): number {
  const { offsets } = readBirthClock(tz, birthDate, birthTime ?? UNKNOWN_TIME);
  if (birthTime && offsets.length > 1) throw new ApiError('birth_time_ambiguous', { offsets });
  return offsets[0]!;
}

/** Checks what was typed and completes it from the list of places. In an edit, `stored` fills what is left out. */
export function resolveBirth(typed: ProfilePatch, today: LocalDate, stored?: BirthData): BirthData {
  const { birthDate = stored?.birthDate ?? '', placeId = stored?.placeId ?? '' } = typed;
  const { birthTime: time = stored?.birthTime } = typed;
  const { timeUnknown = stored?.birthTime === null && !time } = typed;
  refuseFaults(birthErrors({ birthDate, birthTime: time, timeUnknown }, today));

  const birthTime = timeUnknown ? null : (time ?? null);
  const { name: placeName, lat, lon, tz } = placeOf(placeId, stored);

  // An offset was chosen for one clock time in one place, and does not carry over to another.
  const sameClock =
    stored?.placeId === placeId && stored.birthDate === birthDate && stored.birthTime === birthTime;
  const { utcOffsetSeconds: chosen = sameClock ? stored.utcOffsetSeconds : null } = typed;
  const utcOffsetSeconds = (timeUnknown ? null : chosen) ?? offsetOfZone(tz, birthDate, birthTime);

  return { birthDate, birthTime, placeId, placeName, lat, lon, tz, utcOffsetSeconds };
}

export function birthOf({ birthDate, birthTime, utcOffsetSeconds, lat, lon }: BirthData): Birth {
  const instant = Date.parse(`${birthDate}T${birthTime ?? UNKNOWN_TIME}Z`) - utcOffsetSeconds * 1000;
  return { instant, utcOffsetSeconds, lat, lon, timeKnown: birthTime !== null };
}
