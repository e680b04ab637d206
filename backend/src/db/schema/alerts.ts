import type { Channel, Goal, Topic } from '@astro/contract';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from './accounts';
import { CASCADE, instant, randomId, sequence } from './columns';
import { profileKey } from './profiles';

/** What is watched, and for whom. A hit keeps its own copy, so that editing the rule does not reword it. */
const watchColumns = () => ({
  id: randomId(),
  seq: sequence(),
  userId: ownerId().notNull(),
  profileId: profileKey(),
  goal: text().$type<Goal>().notNull(),
  customText: text(),
  topic: text().$type<Topic>(),
});

export const alertRules = pgTable(
  'alert_rules',
  {
    ...watchColumns(),
    channels: text().array().$type<Channel[]>().notNull(),
    active: boolean().notNull(),
    endsOn: date(),
    lastFiredOn: date(),
    // The window last announced.
    announcedFrom: date(),
    announcedTo: date(),
    /** Rises with every write. The job fires a rule only if it is still as the job read it. */
    revision: integer().notNull().default(1),
  },
  (table) => [index().on(table.userId), index().on(table.profileId, table.id)],
);
export type AlertRuleRow = typeof alertRules.$inferSelect;

export const alertHits = pgTable(
  'alert_hits',
  {
    ...watchColumns(),
    ruleId: uuid()
      .notNull()
      .references(() => alertRules.id, CASCADE),
    date: date().notNull(),
    windowStart: date().notNull(),
    windowEnd: date().notNull(),
    read: boolean().notNull().default(false),
    deliveredVia: text().array().$type<Channel[]>().notNull(),
  },
  (table) => [
    index().on(table.userId, table.seq),
    index().on(table.ruleId),
    index().on(table.profileId),
    index('alert_hits_unread')
      .on(table.userId)
      .where(sql`not read`),
  ],
);
export type AlertHitRow = typeof alertHits.$inferSelect;

const hitKey = () =>
  uuid()
    .notNull()
    .references(() => alertHits.id, CASCADE);

/** Mails and pushes that have yet to go out. */
export const deliveries = pgTable(
  'deliveries',
  {
    hitId: hitKey(),
    channel: text().$type<Exclude<Channel, 'inbox'>>().notNull(),
    /** No other sender takes it before this. */
    heldUntil: instant().default(sql`'epoch'`),
  },
  (table) => [primaryKey({ columns: [table.hitId, table.channel] })],
);

/** The local push service's outbox, which the app collects. */
export const pushes = pgTable(
  'pushes',
  {
    hitId: hitKey().primaryKey(),
    token: text().notNull(),
    title: text().notNull(),
    text: text().notNull(),
  },
  (table) => [index().on(table.token)],
);
