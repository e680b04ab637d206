import {
  birthErrors,
  fieldErrors,
  foldDigits,
  profileInputSchema,
  type FieldError,
  type Gender,
  type LocalDate,
  type Profile,
  type ProfileInput,
  type Relation,
} from '@astro/contract';
import { formatOffset } from '@/i18n';

/** The profile editor's fields, as they are typed. */
export interface Draft {
  name: string;
  relation: Relation | null;
  birthDate: string;
  birthTime: string;
  timeUnknown: boolean;
  placeName: string;
  /** Empty unless `placeName` was chosen from the list. */
  placeId: string;
  gender: Gender | null;
  /** Null for the birthplace's own offset. */
  offset: string | null;
}

export type DraftErrors = Partial<Record<keyof ProfileInput, FieldError>>;

export function draftOf(profile: Profile | undefined, relation: Relation | undefined): Draft {
  return {
    name: profile?.name ?? '',
    relation: profile?.relation ?? relation ?? null,
    birthDate: profile?.birthDate ?? '',
    birthTime: profile?.birthTime ?? '',
    timeUnknown: profile?.timeUnknown ?? false,
    placeName: profile?.placeName ?? '',
    placeId: profile?.placeId ?? '',
    gender: profile?.gender ?? null,
    offset: profile && !profile.timeUnknown ? offsetText(profile.utcOffsetSeconds) : null,
  };
}

/** An offset belongs to one clock time in one place, so changing either drops it. */
export function edited(draft: Draft, change: Partial<Draft>): Draft {
  const next = { ...draft, ...change };
  const moved = (['birthDate', 'birthTime', 'placeId'] as const).some(
    (field) => next[field] !== draft[field],
  );
  return moved ? { ...next, offset: null } : next;
}

/** An offset as one would type it: +05:30. */
export const offsetText = (seconds: number): string =>
  formatOffset(seconds).replace('UTC', '').replace('−', '-');

const OFFSET = /^(?:UTC|GMT)?([+\-−–]?)(\d\d?)(?::?([0-5]\d)(?::([0-5]\d))?)?$/i;

/** Seconds east of UTC, or NaN. "5.5" and "5.30" are both refused, since either could mean the other. */
export function parseOffset(text: string): number {
  const [, sign, hours, minutes = 0, seconds = 0] = OFFSET.exec(foldDigits(text).replace(/\s/g, '')) ?? [];
  const total = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  return sign && sign !== '+' ? 0 - total : total;
}

/** What to send, or every field that is wrong, by the rules that the server applies too. */
export function checkDraft(draft: Draft, today: LocalDate): { input?: ProfileInput; errors: DraftErrors } {
  const birthTime = (!draft.timeUnknown && draft.birthTime) || null;
  const { data, error } = profileInputSchema.safeParse({
    ...draft,
    birthTime,
    utcOffsetSeconds: draft.timeUnknown || draft.offset === null ? null : parseOffset(draft.offset),
  });
  const errors: DraftErrors = {
    ...birthErrors({ ...draft, birthTime }, today),
    ...fieldErrors(error?.issues ?? []),
    ...(!draft.relation && { relation: 'required' }),
  };
  return { input: Object.keys(errors).length === 0 ? data : undefined, errors };
}
