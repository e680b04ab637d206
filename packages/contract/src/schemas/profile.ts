import { z } from 'zod';
import type { LocalDate } from '../calendar';
import type { FieldError } from '../errors';
import { GENDERS, RELATIONS } from '../keys';
import { LIMITS } from '../limits';
import { dateSchema, idSchema, instantSchema, typedDate, typedDigits, typedLine } from './common';

const placeSchema = z.object({
  id: z.string(),
  /** With region and country: "Chennai, Tamil Nadu, India". */
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  tz: z.string(),
});
export type Place = z.output<typeof placeSchema>;

export const placeQuerySchema = z.object({ q: z.string().max(LIMITS.placeQueryLength, 'too_long') });
export const placeListSchema = z.object({ places: z.array(placeSchema) });

const placeIdSchema = z.string('unknown_place').min(1, 'unknown_place').max(40, 'unknown_place');
const birthDateSchema = typedDate.refine((date) => date >= LIMITS.earliestBirthDate, 'too_early');
const birthTimeSchema = typedDigits
  .overwrite((time) => time.replace(/^(\d):/, '0$1:'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid_time');

/** Seconds east of UTC. No clock has been further than this from UTC since 1900. */
const utcOffsetSchema = z
  .int()
  .min(-13 * 3600)
  .max(15 * 3600);

export const profileInputSchema = z.object({
  name: typedLine(LIMITS.nameLength),
  relation: z.enum(RELATIONS),
  birthDate: birthDateSchema,
  birthTime: birthTimeSchema.nullish(),
  timeUnknown: z.boolean().optional(),
  placeId: placeIdSchema,
  gender: z.enum(GENDERS).nullish(),
  /** Overrides the zone's own offset; null returns to it. */
  utcOffsetSeconds: utcOffsetSchema.nullish(),
});
export type ProfileInput = z.output<typeof profileInputSchema>;

export const profilePatchSchema = profileInputSchema.partial();
export type ProfilePatch = z.output<typeof profilePatchSchema>;

/** The rules that need two fields or today's date, for the form and the server alike. */
export function birthErrors(
  birth: Pick<ProfileInput, 'birthDate' | 'birthTime' | 'timeUnknown'>,
  today: LocalDate,
): Record<string, FieldError> {
  return {
    ...(birth.birthDate > today && { birthDate: 'in_future' }),
    ...(!birth.timeUnknown && !birth.birthTime && { birthTime: 'required' }),
  };
}

export const profileSchema = z.object({
  id: idSchema,
  userId: idSchema,
  name: z.string(),
  relation: z.enum(RELATIONS),
  birthDate: dateSchema,
  birthTime: z.string().nullable(),
  timeUnknown: z.boolean(),
  placeId: z.string(),
  placeName: z.string(),
  lat: z.number(),
  lon: z.number(),
  tz: z.string(),
  /** The offset that the chart was cast with. */
  utcOffsetSeconds: z.int(),
  gender: z.enum(GENDERS).nullable(),
  status: z.enum(['ready', 'chart_pending']),
  /** Rises with every edit, so that a client can tell which stored readings are out of date. */
  revision: z.int(),
  createdAt: instantSchema,
});
export type Profile = z.output<typeof profileSchema>;

export const profileListSchema = z.object({ profiles: z.array(profileSchema) });

export const birthClockQuerySchema = z.object({
  placeId: placeIdSchema,
  birthDate: birthDateSchema,
  birthTime: birthTimeSchema,
});
export type BirthClockQuery = z.input<typeof birthClockQuerySchema>;

/** One offset for a plain clock time; two, the earlier instant first, for one that was repeated or skipped. */
export const birthClockSchema = z.object({
  kind: z.enum(['plain', 'repeated', 'skipped']),
  offsets: z.array(z.int()).min(1).max(2),
});
export type BirthClock = z.output<typeof birthClockSchema>;
