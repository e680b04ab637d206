import type { LocalDate, Span } from '@astro/contract';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { Db } from '../db';
import { alertHits, alertRules, deliveries, users, type AlertRuleRow } from '../db/schema';

/** A rule as the job read it. One that has been edited or fired since is left alone. */
export type SeenRule = Pick<AlertRuleRow, 'id' | 'userId' | 'revision'>;

export interface Firing extends SeenRule, Span {
  today: LocalDate;
}

export async function endRules(db: Db, rules: SeenRule[]): Promise<void> {
  if (rules.length === 0) return;
  const asSeen = rules.map(({ id, revision }) =>
    and(eq(alertRules.id, id), eq(alertRules.revision, revision)),
  );
  await db
    .update(alertRules)
    .set({ active: false, revision: sql`${alertRules.revision} + 1` })
    .where(or(...asSeen));
}

/**
 * Marks the rules as fired, and makes their hits and what is to be sent for them, in one statement: neither a crash
 * nor a second run at the same time can double a hit. Gives the number of hits.
 */
export async function fireRules(db: Db, firings: Firing[]): Promise<number> {
  if (firings.length === 0) return 0;
  const userIds = firings.map(({ userId }) => userId);

  return db.transaction(async (tx) => {
    // Accounts first, as every other writer locks them, and in one order, so that none deadlocks with this.
    await tx.execute(
      sql`select from ${users} where ${inArray(users.id, userIds)} order by id for no key update`,
    );

    const result = await tx.execute(sql`
      with fired as (
        update ${alertRules} rule
        set revision = rule.revision + 1, last_fired_on = today, announced_from = "from", announced_to = "to"
        from json_to_recordset(${JSON.stringify(firings)}::text::json)
          as firing(id uuid, revision int, today date, "from" date, "to" date)
        where rule.id = firing.id and rule.revision = firing.revision
        returning rule.*, gen_random_uuid() as hit_id
      ), hits as (
        insert into ${alertHits} (id, rule_id, user_id, profile_id, goal, custom_text, topic,
                                  date, window_start, window_end, delivered_via)
        select hit_id, id, user_id, profile_id, goal, custom_text, topic,
               last_fired_on, announced_from, announced_to, '{inbox}'
        from fired order by seq
      ), to_send as (
        insert into ${deliveries} (hit_id, channel)
        select hit_id, channel from fired, unnest(channels) channel where channel <> 'inbox'
      )
      select count(*)::int as hits from fired`);
    return (result as { rows: [{ hits: number }] }).rows[0].hits;
  });
}
