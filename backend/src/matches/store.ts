// Only who is compared is stored. Results are worked out on reading, so they follow every edit and change of language.
import { LIMITS, type MatchInput } from '@astro/contract';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db';
import { matches, matchPartners } from '../db/schema';
import { ApiError, found } from '../errors';

export type StoredMatch = typeof matches.$inferSelect & MatchInput;

const owned = (userId: string, id: string): SQL | undefined =>
  and(eq(matches.userId, userId), eq(matches.id, id));

async function selectMatches(db: Db, where: SQL | undefined, limit: number): Promise<StoredMatch[]> {
  const rows = await db
    .select({
      match: matches,
      partnerIds: sql<string[]>`json_agg(${matchPartners.profileId} order by ${matchPartners.position})`,
    })
    .from(matches)
    .innerJoin(matchPartners, eq(matchPartners.matchId, matches.id))
    .where(where)
    .groupBy(matches.id)
    .orderBy(desc(matches.seq))
    .limit(limit);
  return rows.map(({ match, partnerIds }) => ({ ...match, partnerIds }));
}

/** Newest first, from before the match whose `seq` is given. */
export function listMatches(
  db: Db,
  userId: string,
  before: number | undefined,
  limit: number,
): Promise<StoredMatch[]> {
  return selectMatches(
    db,
    and(eq(matches.userId, userId), before === undefined ? undefined : lt(matches.seq, before)),
    limit,
  );
}

/** Refuses with 404 unless the match is the user's. */
export async function ownedMatch(db: Db, userId: string, id: string): Promise<StoredMatch> {
  return found(await selectMatches(db, owned(userId, id), 1));
}

/** Needs the account's lock, for the limit to hold in parallel. */
export async function insertMatch(
  tx: Db,
  userId: string,
  { baseProfileId, partnerIds }: MatchInput,
  createdAt: Date,
): Promise<StoredMatch> {
  if ((await tx.$count(matches, eq(matches.userId, userId))) >= LIMITS.matches)
    throw new ApiError('match_limit');
  const match = found(await tx.insert(matches).values({ userId, baseProfileId, createdAt }).returning());
  await tx
    .insert(matchPartners)
    .values(partnerIds.map((profileId, position) => ({ matchId: match.id, profileId, position })));
  return { ...match, partnerIds };
}

/** Its threads go with it, by their key. */
export async function deleteMatch(db: Db, userId: string, id: string): Promise<void> {
  found(await db.delete(matches).where(owned(userId, id)).returning({ id: matches.id }));
}
