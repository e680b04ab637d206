import { index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from './accounts';
import { CASCADE, instant, randomId, sequence } from './columns';
import { profileKey } from './profiles';

export const matches = pgTable(
  'matches',
  {
    id: randomId(),
    seq: sequence(),
    userId: ownerId().notNull(),
    baseProfileId: profileKey(),
    createdAt: instant(),
  },
  (table) => [index().on(table.userId, table.seq), index().on(table.baseProfileId)],
);

/** A key cannot cascade upwards, so `deleteProfile` deletes the matches of a partner itself. */
export const matchPartners = pgTable(
  'match_partners',
  {
    matchId: uuid()
      .notNull()
      .references(() => matches.id, CASCADE),
    profileId: profileKey(),
    position: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.matchId, table.profileId] }), index().on(table.profileId)],
);
