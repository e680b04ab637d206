import type { Instant } from '@astro/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { counters } from './schema';
import type { Db } from './types';

/** So many uses in a period, which begins at the first use and ends at the `expiresAt` given then. */
export interface Allowance {
  key: string;
  limit: number;
  expiresAt: Instant;
  /** Deletes the counter with the account. */
  userId?: string;
  /** The least time from the end of one period to the end of the next. */
  shortestMs?: number;
}

/** Uses one, in one statement, so that it is exact across processes. Gives what remains, or null if none did. */
export async function takeOne(db: Db, allowance: Allowance, now: Instant): Promise<number | null> {
  const { key, limit, expiresAt, userId, shortestMs = 0 } = allowance;
  if (limit < 1) return null;
  const expired = sql`${counters.expiresAt} <= ${new Date(now).toISOString()}`;
  const nextExpiry = sql`greatest(excluded.expires_at, ${counters.expiresAt} + ${shortestMs} * interval '1 ms')`;
  const [taken] = await db
    .insert(counters)
    .values({ key, userId, count: 1, expiresAt: new Date(expiresAt) })
    .onConflictDoUpdate({
      target: counters.key,
      set: {
        count: sql`case when ${expired} then 1 else ${counters.count} + 1 end`,
        expiresAt: sql`case when ${expired} then ${nextExpiry} else ${counters.expiresAt} end`,
      },
      setWhere: sql`${expired} or ${counters.count} < ${limit}`,
    })
    .returning({ count: counters.count });
  return taken ? limit - taken.count : null;
}

export async function usedOf(db: Db, key: string, now: Instant): Promise<number> {
  const [running] = await db
    .select({ count: counters.count })
    .from(counters)
    .where(and(eq(counters.key, key), gt(counters.expiresAt, new Date(now))));
  return running?.count ?? 0;
}

export async function giveBack(db: Db, key: string): Promise<void> {
  await db
    .update(counters)
    .set({ count: sql`${counters.count} - 1` })
    .where(and(eq(counters.key, key), gt(counters.count, 0)));
}
