import { z } from 'zod';
import { LIMITS } from '../limits';
import { cleanLine } from '../text';
import { idSchema, instantSchema, languageSchema, typedDigits, typedLine } from './common';

const emailSchema = z
  .string()
  .overwrite((text) => cleanLine(text).normalize('NFKC').toLowerCase())
  .min(1, { error: 'required', abort: true })
  .max(LIMITS.emailLength, { error: 'too_long', abort: true })
  .pipe(z.email('invalid_email'));

const codeSchema = typedDigits.overwrite((text) => text.replace('-', '')).regex(/^\d{6}$/, 'six_digits');

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema.optional() });
export type CodeRequest = z.input<typeof codeRequestSchema>;

/** `terminal` when the server has no SMTP and prints its mail. */
export const codeSentSchema = z.object({ delivery: z.enum(['email', 'terminal']) });
export type CodeSent = z.output<typeof codeSentSchema>;

export const signInSchema = codeRequestSchema.extend({ code: codeSchema });
export type SignIn = z.input<typeof signInSchema>;

export const userSchema = z.object({
  id: idSchema,
  /** The address that signs in. */
  authSubject: z.string(),
  /** The address for alerts: the sign-in address until another is confirmed. */
  email: z.string(),
  language: languageSchema,
  saveChats: z.boolean(),
  pushToken: z.string().nullable(),
  createdAt: instantSchema,
});
export type User = z.output<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.output<typeof sessionSchema>;

export const userPatchSchema = z.object({
  language: languageSchema.optional(),
  saveChats: z.boolean().optional(),
  pushToken: typedLine(LIMITS.pushTokenLength).nullable().optional(),
});
export type UserPatch = z.input<typeof userPatchSchema>;

export const alertEmailRequestSchema = z.object({ email: emailSchema });
export const alertEmailConfirmationSchema = z.object({ email: emailSchema, code: codeSchema });
