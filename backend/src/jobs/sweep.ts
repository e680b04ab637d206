import { addDays, dateAtOffset, DAY_MS } from '@astro/contract';
import { inArray, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { alertHits, codes, counters, outlooks, pushes, requestRates, sessions } from '../db/schema';

/** Deletes what has expired. */
export async function sweep({ db, clock, settings }: Context): Promise<void> {
  const now = clock();
  for (const table of [codes, sessions, requestRates]) {
    await db.delete(table).where(lt(table.expiresAt, new Date(now)));
  }

  // The end of a counter's period also bounds the next one, so it is kept a day longer.
  await db.delete(counters).where(lt(counters.expiresAt, new Date(now - DAY_MS)));

  // No zone's date is more than a day behind UTC's.
  const earliestToday = addDays(dateAtOffset(now, 0), -1);
  await db.delete(outlooks).where(lt(outlooks.date, earliestToday));
  const passed = db
    .select({ id: alertHits.id })
    .from(alertHits)
    .where(lt(alertHits.windowEnd, earliestToday));
  await db.delete(pushes).where(inArray(pushes.hitId, passed));

  // The embedded database has no autovacuum.
  if (!settings.DATABASE_URL) await db.execute(sql`vacuum (analyze, skip_database_stats)`);
}
