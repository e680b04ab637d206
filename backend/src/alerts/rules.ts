import {
  alertErrors,
  LIMITS,
  type AlertInput,
  type AlertPatch,
  type AlertRule,
  type LocalDate,
} from '@astro/contract';
import { topicOf } from '@astro/readings';
import { and, eq, type SQL } from 'drizzle-orm';
import { withAccountLock } from '../auth/users';
import type { Db } from '../db';
import { alertRules, type AlertRuleRow } from '../db/schema';
import { ApiError, found, refuseFaults } from '../errors';
import { ownedProfile } from '../profiles/load';

type RuleKey = Pick<AlertRuleRow, 'userId' | 'id'>;

const isRule = ({ userId, id }: RuleKey): SQL | undefined =>
  and(eq(alertRules.id, id), eq(alertRules.userId, userId));

export const hasEnded = ({ endsOn }: Pick<AlertRuleRow, 'endsOn'>, today: LocalDate): boolean =>
  endsOn !== null && endsOn < today;

/** A rule is inactive from the day after its end, whether or not the daily job has marked it yet. */
function toRule(row: AlertRuleRow, today: LocalDate): AlertRule {
  return { ...row, active: row.active && !hasEnded(row, today) };
}

function columnsOf(input: AlertInput, today: LocalDate) {
  refuseFaults(alertErrors(input, today));
  const { profileId, goal, active = true, endsOn = null } = input;
  const customText = (goal === 'custom' && input.customText) || null;
  const topic = customText === null ? null : topicOf(customText);
  const channels = [...new Set(input.channels)];
  return { profileId, goal, customText, topic, channels, active, endsOn };
}

export async function listRules(db: Db, userId: string, today: LocalDate): Promise<AlertRule[]> {
  const rows = await db
    .select()
    .from(alertRules)
    .where(eq(alertRules.userId, userId))
    .orderBy(alertRules.seq);
  return rows.map((row) => toRule(row, today));
}

export function createRule(db: Db, userId: string, input: AlertInput, today: LocalDate): Promise<AlertRule> {
  const columns = { userId, ...columnsOf(input, today) };
  return withAccountLock(db, userId, async (tx) => {
    await ownedProfile(tx, userId, input.profileId);
    if ((await tx.$count(alertRules, eq(alertRules.userId, userId))) >= LIMITS.alertRules) {
      throw new ApiError('alert_limit');
    }
    return toRule(found(await tx.insert(alertRules).values(columns).returning()), today);
  });
}

export function editRule(db: Db, key: RuleKey, patch: AlertPatch, today: LocalDate): Promise<AlertRule> {
  return withAccountLock(db, key.userId, async (tx) => {
    const stored = found(await tx.select().from(alertRules).where(isRule(key)));
    if (patch.profileId) await ownedProfile(tx, key.userId, patch.profileId);
    const columns = columnsOf({ ...toRule(stored, today), ...patch }, today);

    // What was announced for another person or goal says nothing of the new one's windows.
    const sameWatch = (['profileId', 'goal', 'topic'] as const).every(
      (name) => columns[name] === stored[name],
    );
    const announced = sameWatch ? {} : { announcedFrom: null, announcedTo: null };
    const edited = await tx
      .update(alertRules)
      .set({ ...columns, ...announced, revision: stored.revision + 1 })
      .where(isRule(key))
      .returning();
    return toRule(found(edited), today);
  });
}

export async function deleteRule(db: Db, key: RuleKey): Promise<void> {
  found(await db.delete(alertRules).where(isRule(key)).returning({ id: alertRules.id }));
}
