import { z } from 'zod';
import { ANSWER_ERRORS } from '../errors';
import { ANSWER_SOURCES, TOPICS } from '../keys';
import { LIMITS } from '../limits';
import { dateSchema, idSchema, instantSchema, nextSchema, pageQuerySchema, typedText } from './common';

export const evidenceSchema = z.object({ text: z.string() });
export type Evidence = z.output<typeof evidenceSchema>;

export const threadSchema = z.object({
  id: idSchema,
  userId: idSchema,
  profileId: idSchema,
  matchId: idSchema.nullable(),
  title: z.string(),
  updatedAt: instantSchema,
});
export type Thread = z.output<typeof threadSchema>;

export const threadQuerySchema = pageQuerySchema.extend({
  profileId: idSchema.optional(),
  matchId: idSchema.optional(),
});
export const threadListSchema = z.object({ threads: z.array(threadSchema), next: nextSchema });

const roleSchema = z.enum(['user', 'assistant']);

export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  role: roleSchema,
  text: z.string(),
  status: z.enum(['sending', 'streaming', 'done', 'failed']),
  createdAt: instantSchema,
  // The rest is empty on a question.
  questionId: idSchema.nullable(),
  followUps: z.array(z.string()),
  evidence: z.array(evidenceSchema),
  topic: z.enum(TOPICS).nullable(),
  source: z.enum(ANSWER_SOURCES).nullable(),
  /** The relative whom the question was about, when they have a profile of their own. */
  askOnProfileId: idSchema.nullable(),
});
export type Message = z.output<typeof messageSchema>;

/** The newest page, oldest message first; `next` leads to older ones. */
export const messageListSchema = z.object({ messages: z.array(messageSchema), next: nextSchema });

const historyMessageSchema = z.object({ role: roleSchema, text: typedText(LIMITS.answerLength) });
export type HistoryMessage = z.output<typeof historyMessageSchema>;

export const questionSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  matchId: idSchema.nullish(),
  text: typedText(LIMITS.questionLength),
  save: z.boolean().optional(),
  /** Read only when the thread is not saved, and then only its last `LIMITS.historyMessages`. */
  history: z.array(historyMessageSchema).max(LIMITS.largestPage, 'too_many').optional(),
});
export type Question = z.output<typeof questionSchema>;

/** Saves one of an outlook's prepared answers as the thread that it names. */
export const preparedThreadSchema = z.object({ profileId: idSchema, date: dateSchema });
export type PreparedThread = z.output<typeof preparedThreadSchema>;

export const answerEventSchema = z.discriminatedUnion('event', [
  z.object({ event: z.literal('delta'), data: z.object({ text: z.string() }) }),
  // `text` is the tail of what has been sent so far, to be taken off again.
  z.object({ event: z.literal('retract'), data: z.object({ text: z.string() }) }),
  z.object({
    event: z.literal('done'),
    data: z.object({
      followUps: z.array(z.string()),
      evidence: z.array(evidenceSchema),
      topic: z.enum(TOPICS),
      source: z.enum(ANSWER_SOURCES),
      remaining: z.int(),
      askOnProfileId: idSchema.nullable(),
      /** Whether the question and answer were stored. */
      saved: z.boolean(),
    }),
  }),
  z.object({ event: z.literal('error'), data: z.object({ code: z.enum(ANSWER_ERRORS) }) }),
]);
export type AnswerEvent = z.output<typeof answerEventSchema>;
