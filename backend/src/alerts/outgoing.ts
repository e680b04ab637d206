import { setImmediate } from 'node:timers/promises';
import { dateInZone, type Instant } from '@astro/contract';
import { wordsFor, type HitText, type Words } from '@astro/readings';
import { and, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { NIL } from 'uuid';
import type { Context } from '../context';
import type { Db } from '../db';
import { alertHits, deliveries, profiles, users, type UserRow } from '../db/schema';
import { HIT_FIELDS, wordHit } from './hits';

type Channel = typeof deliveries.$inferSelect.channel;

/** Longer than any attempt takes. What a killed sender held is taken up again after it. */
const HOLD_MS = 5 * 60_000;

/** A hit that this process alone is about to send, worded for its user. */
export interface Outgoing extends HitText {
  hitId: string;
  user: UserRow;
  words: Words;
}

const among = (channel: Channel, hitIds: string[]): SQL | undefined =>
  and(eq(deliveries.channel, channel), inArray(deliveries.hitId, hitIds));

export async function markSent(db: Db, channel: Channel, hitIds: string[]): Promise<void> {
  const sent = db
    .$with('sent')
    .as(db.delete(deliveries).where(among(channel, hitIds)).returning({ hitId: deliveries.hitId }));
  await db
    .with(sent)
    .update(alertHits)
    .set({ deliveredVia: sql`array_append(${alertHits.deliveredVia}, ${channel})` })
    .where(inArray(alertHits.id, db.select().from(sent)));
}

export async function giveUp(db: Db, channel: Channel, hitIds: string[]): Promise<void> {
  if (hitIds.length > 0) await db.delete(deliveries).where(among(channel, hitIds));
}

/** Leaves them to the next pass. */
export async function letGo(db: Db, channel: Channel, hitIds: string[]): Promise<void> {
  await db
    .update(deliveries)
    .set({ heldUntil: new Date(0) })
    .where(among(channel, hitIds));
}

async function hold(db: Db, channel: Channel, after: string, count: number, now: Instant): Promise<string[]> {
  const free = db
    .select({ hitId: deliveries.hitId })
    .from(deliveries)
    .where(
      and(
        eq(deliveries.channel, channel),
        gt(deliveries.hitId, after),
        lte(deliveries.heldUntil, new Date(now)),
      ),
    )
    .orderBy(deliveries.hitId)
    .limit(count)
    .for('update', { skipLocked: true });
  const held = await db
    .update(deliveries)
    .set({ heldUntil: new Date(now + HOLD_MS) })
    // As an array, the choice is made exactly once.
    .where(and(eq(deliveries.channel, channel), sql`${deliveries.hitId} = any(array${free})`))
    .returning({ hitId: deliveries.hitId });
  return held.map(({ hitId }) => hitId).sort();
}

/** One pass over what waits on a channel, `count` at a time. A hit whose window has passed is no longer sent. */
export async function* takeOutgoing(
  { db, clock }: Context,
  channel: Channel,
  count: number,
): AsyncGenerator<Outgoing[]> {
  for (let after: string | undefined = NIL; after;) {
    const now = clock();
    const hitIds = await hold(db, channel, after, count, now);
    after = hitIds.at(-1);
    if (!after) return;

    const rows = await db
      .select({ ...HIT_FIELDS, user: users })
      .from(alertHits)
      .innerJoin(profiles, eq(profiles.id, alertHits.profileId))
      .innerJoin(users, eq(users.id, alertHits.userId))
      .where(inArray(alertHits.id, hitIds));

    const outgoing: Outgoing[] = [];
    const passed: string[] = [];
    for (const row of rows) {
      const { hit, user } = row;
      const today = dateInZone(now, user.zone);
      const words = wordsFor(user.language, today);
      if (hit.windowEnd < today) passed.push(hit.id);
      else outgoing.push({ hitId: hit.id, user, words, ...wordHit(row, words) });
    }
    await giveUp(db, channel, passed);
    yield outgoing;
    await setImmediate();
  }
}
