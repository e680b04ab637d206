import type { Instant } from '@astro/contract';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { counters } from './schema';
import type { Db } from './types';

/** So many uses in a period, which begins at the first use and ends at the `expiresAt` given then. */
export interface Allowance {
  key: string;
  limit: number;
  expiresAt: Instant;
  /** Deletes the counter with the account. */
  userId?: string;
}

/** What an upsert sets, to count one more in a running period or to begin the next. */
export function countOneMore(
  table: { count: PgColumn; expiresAt: PgColumn },
  expired: SQL,
): { count: SQL; expiresAt: SQL } {
  return {
    count: sql`case when ${expired} then 1 else ${table.count} + 1 end`,
    expiresAt: sql`case when ${expired} then excluded.expires_at else ${table.expiresAt} end`,
  };
}

/** Uses one, in one statement, so that it is exact across processes. Gives what remains, or null if none did. */
export async function takeOne(db: Db, allowance: Allowance, now: Instant): Promise<number | null> {
  const { key, limit, expiresAt, userId } = allowance;
  if (limit < 1) return null;
  const expired = sql`${counters.expiresAt} <= ${new Date(now).toISOString()}`;
  const [taken] = await db
    .insert(counters)
    .values({ key, userId, count: 1, expiresAt: new Date(expiresAt) })
    .onConflictDoUpdate({
      target: counters.key,
      set: countOneMore(counters, expired),
      setWhere: sql`${expired} or ${counters.count} < ${limit}`,
    })
    .returning({ count: counters.count });
  return taken ? limit - taken.count : null;
}

export async function giveBack(db: Db, key: string): Promise<void> {
  await db
    .update(counters)
    .set({ count: sql`${counters.count} - 1` })
    .where(and(eq(counters.key, key), gt(counters.count, 0)));
}
