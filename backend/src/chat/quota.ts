import { addDays, DAY_MS, LIMITS, noonInZone, type Instant, type LocalDate } from '@astro/contract';
import type { Context } from '../context';
import type { Db } from '../db';
import { giveBack, takeOne, usedOf, type Allowance } from '../db/counters';
import type { UserRow } from '../db/schema';

export interface Asker {
  user: UserRow;
  today: LocalDate;
}

/** As short as a day gets, when the clocks go forward. */
const SHORTEST_DAY_MS = 23 * 3_600_000;

/** A day ends at midnight where the user was when it began, and no change of zone brings the next midnight nearer. */
function daily(kind: 'questions' | 'refunds', { user, today }: Asker): Allowance {
  return {
    key: `${kind}:${user.id}`,
    userId: user.id,
    limit: LIMITS.questionsPerDay,
    expiresAt: noonInZone(addDays(today, 1), user.zone) - DAY_MS / 2,
    shortestMs: SHORTEST_DAY_MS,
  };
}

/** Uses one of the day's questions. Gives how many remain, or null if none did. */
export const takeQuestion = (db: Db, asker: Asker, now: Instant): Promise<number | null> =>
  takeOne(db, daily('questions', asker), now);

export const questionsLeft = async (db: Db, asker: Asker, now: Instant): Promise<number> =>
  LIMITS.questionsPerDay - (await usedOf(db, daily('questions', asker).key, now));

/** Gives back a question whose answer failed on our side. Refunds are limited too, or failures would be free calls. */
export async function refundQuestion(db: Db, asker: Asker, now: Instant): Promise<void> {
  if ((await takeOne(db, daily('refunds', asker), now)) !== null)
    await giveBack(db, daily('questions', asker).key);
}

/** Uses one of the whole service's calls to the model for this UTC day, if one is left. */
export async function takeModelCall(db: Db, { settings, clock }: Context): Promise<boolean> {
  const now = clock();
  const expiresAt = (Math.floor(now / DAY_MS) + 1) * DAY_MS;
  return (await takeOne(db, { key: 'model-calls', limit: settings.AI_DAILY_CALLS, expiresAt }, now)) !== null;
}
