import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ownerId } from './accounts';
import { instant } from './columns';

/** Allowances that must survive a crash. */
export const counters = pgTable(
  'counters',
  {
    key: text().primaryKey(),
    userId: ownerId(),
    count: integer().notNull(),
    expiresAt: instant(),
  },
  (table) => [index().on(table.userId)],
);

/** Written by every request, so its migration makes it UNLOGGED: it costs no fsync, and a crash empties it. */
export const requestRates = pgTable('request_rates', {
  userId: ownerId().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant(),
});
