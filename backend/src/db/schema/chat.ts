import type { AnswerSource, Evidence, Message, Topic } from '@astro/contract';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    createdAt: instant(),
  },
  (table) => [index().on(table.threadId, table.seq), index().on(table.askOnProfileId)],
);
