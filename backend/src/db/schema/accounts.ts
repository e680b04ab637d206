import type { Language } from '@astro/contract';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, instant, randomId } from './columns';

export const users = pgTable('users', {
  id: randomId(),
  authSubject: text().notNull().unique('users_auth_subject_unique'),
  email: text().notNull(),
  language: text().$type<Language>().notNull(),
  saveChats: boolean().notNull().default(true),
  pushToken: text().unique('users_push_token_unique'),
  /** The IANA zone that the user's device last reported. */
  zone: text().notNull().default('UTC'),
  createdAt: instant(),
});
export type UserRow = typeof users.$inferSelect;

/** The column that makes a row an account's own, and deletes it with the account. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types
export const ownerId = () => uuid().references(() => users.id, CASCADE);

export const sessions = pgTable(
  'sessions',
  {
    /** The hash of the token. */
    id: text().primaryKey(),
    userId: ownerId().notNull(),
    expiresAt: instant(),
  },
  (table) => [index().on(table.userId)],
);

export const codes = pgTable(
  'codes',
  {
    /** The hash of the address and of what the code is for. */
    id: text().primaryKey(),
    /** Set when the code confirms an address for alerts. */
    userId: ownerId(),
    codeHash: text().notNull(),
    tries: integer().notNull(),
    expiresAt: instant(),
  },
  (table) => [index().on(table.userId)],
);
