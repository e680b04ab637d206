import { setImmediate } from 'node:timers/promises';
import { castChart } from '@astro/jyotish';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db';
import { charts, profiles, type ProfileRow } from '../db/schema';
import { found } from '../errors';
import { birthOf } from './birth';

function tryCasting({ log }: Context, profile: ProfileRow) {
  try {
    return castChart(birthOf(profile));
  } catch (err) {
    log.error({ err }, 'a chart could not be cast');
    return null;
  }
}

/** Casts and stores the chart of a pending profile, whose row `tx` holds. If casting fails, it stays pending. */
export async function completeChart(context: Context, tx: Db, profile: ProfileRow): Promise<ProfileRow> {
  const chart = tryCasting(context, profile);
  if (!chart) return profile;
  await tx.insert(charts).values({ profileId: profile.id, chart, computedAt: new Date(context.clock()) });
  return found(
    await tx.update(profiles).set({ chartPending: false }).where(eq(profiles.id, profile.id)).returning(),
  );
}

export async function retryPendingCharts(context: Context): Promise<void> {
  const { db } = context;
  const pending = await db.select({ id: profiles.id }).from(profiles).where(eq(profiles.chartPending, true));
  for (const { id } of pending) {
    await db.transaction(async (tx) => {
      const [profile] = await tx.select().from(profiles).where(eq(profiles.id, id)).for('no key update');
      if (profile?.chartPending) await completeChart(context, tx, profile);
    });
    await setImmediate();
  }
}
