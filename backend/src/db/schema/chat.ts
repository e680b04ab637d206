import type { AnswerSource, Evidence, Message, Topic } from '@astro/contract';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from './accounts';
import { CASCADE, instant, sequence } from './columns';
import { matches } from './matches';
import { profileKey, profiles } from './profiles';

export const threads = pgTable(
  'threads',
  {
    id: uuid().primaryKey(),
    userId: ownerId().notNull(),
    profileId: profileKey(),
    matchId: uuid().references(() => matches.id, CASCADE),
    title: text().notNull(),
    updatedAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.updatedAt, table.id),
    index().on(table.profileId, table.updatedAt, table.id),
    index().on(table.matchId),
  ],
);
export type ThreadRow = typeof threads.$inferSelect;

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, CASCADE),
    role: text().$type<Message['role']>().notNull(),
    text: text().notNull(),
    status: text().$type<Message['status']>().notNull(),
    questionId: uuid().unique('messages_question_id_unique'),
    followUps: jsonb().$type<string[]>().notNull().default([]),
    evidence: jsonb().$type<Evidence[]>().notNull().default([]),
    topic: text().$type<Topic>(),
    source: text().$type<AnswerSource>(),
    askOnProfileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    /** While an answer runs: which try at it this is, and until when its process vouches for it. */
    attempt: uuid().unique('messages_attempt_unique'),
    aliveUntil: timestamp({ withTimezone: true }),
    createdAt: instant(),
  },
  (table) => [
    index().on(table.threadId, table.seq),
    index().on(table.askOnProfileId),
    index('messages_running_index')
      .on(table.threadId)
      .where(sql`${table.status} = 'streaming'`),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
