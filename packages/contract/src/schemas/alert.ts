import { z } from 'zod';
import type { LocalDate } from '../calendar';
import type { FieldError } from '../errors';
import { CHANNELS, GOALS, TOPICS } from '../keys';
import { LIMITS } from '../limits';
import { dateSchema, idSchema, nextSchema, typedDate, typedLine } from './common';

const channelSchema = z.enum(CHANNELS);
const customTextSchema = typedLine(LIMITS.customAlertLength);

export const alertInputSchema = z.object({
  profileId: idSchema,
  goal: z.enum(GOALS),
  customText: customTextSchema.nullish(),
  channels: z.array(channelSchema).min(1, 'required').max(CHANNELS.length, 'too_many'),
  active: z.boolean().optional(),
  endsOn: typedDate.refine((date) => date >= LIMITS.earliestBirthDate, 'too_early').nullish(),
});
export type AlertInput = z.output<typeof alertInputSchema>;

export const alertPatchSchema = alertInputSchema.partial();
export type AlertPatch = z.output<typeof alertPatchSchema>;

/** The rules that need two fields or today's date, for the form and the server alike. */
export function alertErrors(
  rule: Pick<AlertInput, 'goal' | 'customText' | 'endsOn' | 'active'>,
  today: LocalDate,
): Record<string, FieldError> {
  return {
    ...(rule.goal === 'custom' && !rule.customText && { customText: 'required' }),
    ...(rule.active !== false && rule.endsOn && rule.endsOn < today && { endsOn: 'in_past' }),
  };
}

export const alertRuleSchema = z.object({
  id: idSchema,
  userId: idSchema,
  profileId: idSchema,
  goal: z.enum(GOALS),
  customText: z.string().nullable(),
  /** What a custom text was matched to. `general` watches for a favourable run. */
  topic: z.enum(TOPICS).nullable(),
  channels: z.array(channelSchema),
  active: z.boolean(),
  endsOn: dateSchema.nullable(),
  lastFiredOn: dateSchema.nullable(),
});
export type AlertRule = z.output<typeof alertRuleSchema>;

export const alertListSchema = z.object({ alerts: z.array(alertRuleSchema) });

export const alertTopicQuerySchema = z.object({ customText: customTextSchema });
export const alertTopicSchema = z.object({ topic: z.enum(TOPICS) });

export const alertHitSchema = z.object({
  id: idSchema,
  ruleId: idSchema,
  profileId: idSchema,
  date: dateSchema,
  windowStart: dateSchema,
  windowEnd: dateSchema,
  title: z.string(),
  text: z.string(),
  read: z.boolean(),
  deliveredVia: z.array(channelSchema),
});
export type AlertHit = z.output<typeof alertHitSchema>;

export const inboxSchema = z.object({ hits: z.array(alertHitSchema), unread: z.int(), next: nextSchema });
export const hitPatchSchema = z.object({ read: z.boolean() });

export const pushQuerySchema = z.object({ token: typedLine(LIMITS.pushTokenLength) });

const pushSchema = z.object({ hitId: idSchema, title: z.string(), text: z.string() });
export type Push = z.output<typeof pushSchema>;

export const pushListSchema = z.object({ pushes: z.array(pushSchema) });
