import type { AlertHit, PageQuery } from '@astro/contract';
import { describeHit, type HitText, type Words } from '@astro/readings';
import { and, desc, eq, lt, not } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db';
import { alertHits, profiles, type AlertHitRow, type ProfileRow } from '../db/schema';
import { found } from '../errors';
import { pageOf, readCursor } from '../http/paging';
import { subjectOf } from '../profiles/load';

/** What it takes to word a hit. No text is stored, so that the inbox follows a change of language or name. */
export const HIT_FIELDS = {
  hit: alertHits,
  profile: { name: profiles.name, relation: profiles.relation, birthDate: profiles.birthDate },
};

interface HitRow {
  hit: AlertHitRow;
  profile: Pick<ProfileRow, keyof typeof HIT_FIELDS.profile>;
}

export function wordHit({ hit, profile }: HitRow, words: Words): HitText {
  const window = { from: hit.windowStart, to: hit.windowEnd };
  return describeHit({ ...hit, window, subject: subjectOf(profile, hit.date) }, words);
}

const toHit = (row: HitRow, words: Words): AlertHit => ({ ...row.hit, ...wordHit(row, words) });

const selectHits = (db: Db) =>
  db.select(HIT_FIELDS).from(alertHits).innerJoin(profiles, eq(profiles.id, alertHits.profileId));

export async function readInbox(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
  words: Words,
): Promise<{ hits: AlertHit[]; unread: number; next: string | null }> {
  const before = readCursor(cursor, z.int());
  const own = eq(alertHits.userId, userId);
  const newest = await selectHits(db)
    .where(and(own, before === undefined ? undefined : lt(alertHits.seq, before)))
    .orderBy(desc(alertHits.seq))
    .limit(limit + 1);
  const { rows, next } = pageOf(newest, limit, ({ hit }) => hit.seq);
  const unread = await db.$count(alertHits, and(own, not(alertHits.read)));
  return { hits: rows.map((row) => toHit(row, words)), unread, next };
}

export async function markHit(
  db: Db,
  { userId, id, read }: Pick<AlertHitRow, 'userId' | 'id' | 'read'>,
  words: Words,
): Promise<AlertHit> {
  const isHit = and(eq(alertHits.id, id), eq(alertHits.userId, userId));
  await db.update(alertHits).set({ read }).where(isHit);
  return toHit(found(await selectHits(db).where(isHit)), words);
}
