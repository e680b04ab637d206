import { z } from 'zod';
import { FIELD_ERRORS, type FieldError } from '../errors';
import { HOUSES, PLANETS, SIGNS } from '../keys';
import { LANGUAGES } from '../languages';
import { LIMITS } from '../limits';
import { cleanLine, cleanText, countCharacters, foldDigits } from '../text';

export const idSchema = z.uuid().toLowerCase();
export const dateSchema = z.iso.date();
export const instantSchema = z.iso.datetime();
export const planetSchema = z.enum(PLANETS);
export const signSchema = z.enum(SIGNS);
export const houseSchema = z.literal(HOUSES);
export const languageSchema = z.enum(LANGUAGES);
export const spanSchema = z.object({ from: dateSchema, to: dateSchema });

function bounded(clean: (text: string) => string, longest: number): z.ZodString {
  return z
    .string()
    .overwrite(clean)
    .min(1, 'required')
    .refine((text) => countCharacters(text) <= longest, 'too_long')
    .meta({ maxLength: longest });
}

export const typedLine = (longest: number): z.ZodString => bounded(cleanLine, longest);
export const typedText = (longest: number): z.ZodString => bounded(cleanText, longest);

/** Digits as people type them: in any script, with stray spaces. */
export const typedDigits = z.string().overwrite((text) => foldDigits(cleanText(text)).replace(/\s/g, ''));

export const typedDate = typedDigits
  .min(1, { error: 'required', abort: true })
  .pipe(z.iso.date('invalid_date'));

export const pageQuerySchema = z.object({
  /** The `next` of the page before. */
  cursor: z.string().max(100).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.largestPage).default(LIMITS.pageSize),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

/** The cursor of the next page, or null on the last. */
export const nextSchema = z.string().nullable();

/** The first fault of each field, from zod's issues. */
export function fieldErrors(
  issues: readonly { path: PropertyKey[]; message: string }[],
): Record<string, FieldError> {
  const fields: Record<string, FieldError> = {};
  for (const { path, message } of issues) {
    fields[String(path[0] ?? 'body')] ??= FIELD_ERRORS.find((code) => code === message) ?? 'invalid';
  }
  return fields;
}
