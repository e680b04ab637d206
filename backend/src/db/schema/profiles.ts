import type { DailyOutlook, Gender, Language, Relation } from '@astro/contract';
import type { BirthChart } from '@astro/jyotish';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId } from './accounts';
import { CASCADE, instant, randomId, sequence } from './columns';

export const profiles = pgTable(
  'profiles',
  {
    id: randomId(),
    seq: sequence(),
    userId: ownerId().notNull(),
    name: text().notNull(),
    relation: text().$type<Relation>().notNull(),
    gender: text().$type<Gender>(),
    birthDate: date().notNull(),
    /** `HH:MM`; null when unknown. */
    birthTime: text(),
    placeId: text().notNull(),
    placeName: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    tz: text().notNull(),
    utcOffsetSeconds: integer().notNull(),
    revision: integer().notNull().default(1),
    chartPending: boolean().notNull(),
    createdAt: instant(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('profiles_one_self')
      .on(table.userId)
      .where(sql`relation = 'self'`),
    index('profiles_pending')
      .on(table.seq)
      .where(sql`chart_pending`),
  ],
);
export type ProfileRow = typeof profiles.$inferSelect;

/** The column that ties a row to a profile, and deletes it with the profile. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types
export const profileKey = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, CASCADE);

// Both documents are `json`, because `jsonb` would reorder their keys.

export const charts = pgTable('charts', {
  profileId: profileKey().primaryKey(),
  chart: json().$type<BirthChart>().notNull(),
  computedAt: instant(),
});

export const outlooks = pgTable(
  'outlooks',
  {
    profileId: profileKey(),
    date: date().notNull(),
    /** The profile's own, so that serving an outlook needs no join. It goes with the profile. */
    userId: uuid().notNull(),
    // It is served only in the language and zone that it was made for. Editing the profile deletes it.
    language: text().$type<Language>().notNull(),
    zone: text().notNull(),
    outlook: json().$type<DailyOutlook>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.date] }), index().on(table.date)],
);
