import { setImmediate } from 'node:timers/promises';
import { addDays, dateInZone, LIMITS, type LocalDate, type Span } from '@astro/contract';
import { forecastFor, windowToAnnounce, type Forecast } from '@astro/jyotish';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { NIL } from 'uuid';
import type { Context } from '../context';
import type { Db } from '../db';
import { alertRules, charts, profiles, users, type AlertRuleRow } from '../db/schema';
import { endRules, fireRules, type Firing } from './announce';
import { hasEnded } from './rules';

const RULES_IN_A_BATCH = 5000;
const RULES_IN_A_PAGE = 250;

/** One of `of` equal slices of all possible profile ids. Ids are random, so that slices hold about as many rules. */
export interface Batch {
  index: number;
  of: number;
}

export interface Tally {
  rules: number;
  hits: number;
  failed: number;
}

export async function planBatches(db: Db, rulesInABatch = RULES_IN_A_BATCH): Promise<Batch[]> {
  const of = Math.ceil((await db.$count(alertRules, eq(alertRules.active, true))) / rulesInABatch);
  return Array.from({ length: of }, (_, index) => ({ index, of }));
}

function firstIdOf({ index, of }: Batch): string {
  const leading = Math.floor((index / of) * 2 ** 32);
  return leading.toString(16).padStart(8, '0') + NIL.slice(8);
}

/** In the order of their profiles, so that a profile's rules share its chart and scores. */
async function* pagesOf(db: Db, batch: Batch): AsyncGenerator<AlertRuleRow[]> {
  const next = { ...batch, index: batch.index + 1 };
  const beforeNext = next.index < batch.of ? lt(alertRules.profileId, firstIdOf(next)) : undefined;
  let after: Pick<AlertRuleRow, 'profileId' | 'id'> | undefined = { profileId: firstIdOf(batch), id: NIL };

  while (after) {
    const page: AlertRuleRow[] = await db
      .select()
      .from(alertRules)
      .where(
        and(
          sql`(${alertRules.profileId}, ${alertRules.id}) > (${after.profileId}, ${after.id})`,
          beforeNext,
          eq(alertRules.active, true),
        ),
      )
      .orderBy(alertRules.profileId, alertRules.id)
      .limit(RULES_IN_A_PAGE);
    if (page.length > 0) yield page;
    after = page[RULES_IN_A_PAGE - 1];
  }
}

/** The page's profiles, with the zone that each owner last reported. One whose chart is pending is left out. */
async function profilesOf(db: Db, page: AlertRuleRow[]) {
  const rules = new Map(page.map(({ profileId }) => [profileId, [] as AlertRuleRow[]]));
  for (const rule of page) rules.get(rule.profileId)?.push(rule);
  const rows = await db
    .select({ id: charts.profileId, chart: charts.chart, zone: users.zone })
    .from(charts)
    .innerJoin(profiles, eq(profiles.id, charts.profileId))
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(inArray(charts.profileId, [...rules.keys()]));
  return rows.map((row) => ({ ...row, rules: rules.get(row.id) ?? [] }));
}

function newWindow(rule: AlertRuleRow, forecast: Forecast, today: LocalDate): Span | null {
  const { announcedFrom: from, announcedTo: to } = rule;
  const horizon = { from: today, to: addDays(today, LIMITS.alertHorizonDays - 1) };
  const window = windowToAnnounce(forecast, rule, horizon, from && to ? { from, to } : null);
  return window && !hasEnded(rule, window.from) ? window : null;
}

/** Announces each rule's new window and ends the rules that are past their date. Running it again adds nothing. */
export async function scanBatch({ db, clock, log }: Context, batch: Batch): Promise<Tally> {
  const now = clock();
  const tally = { rules: 0, hits: 0, failed: 0 };

  for await (const page of pagesOf(db, batch)) {
    const firings: Firing[] = [];
    const ended: AlertRuleRow[] = [];

    for (const { chart, zone, rules } of await profilesOf(db, page)) {
      // One forecast at a time: a whole page of them kept the garbage collector as busy as the scoring.
      const forecast = forecastFor(chart, zone);
      for (const rule of rules) {
        const { id, userId, revision } = rule;
        try {
          const today = dateInZone(now, zone);
          const window = newWindow(rule, forecast, today);
          if (window) firings.push({ id, userId, revision, today, ...window });
          else if (hasEnded(rule, today)) ended.push(rule);
        } catch (err) {
          tally.failed++;
          log.error({ err, ruleId: id }, 'an alert rule could not be read');
        }
      }
    }

    tally.rules += page.length;
    tally.hits += await fireRules(db, firings);
    await endRules(db, ended);
    log.debug(tally, 'scanned a page of alerts');
    // The embedded database answers without a turn of the event loop, which would starve requests.
    await setImmediate();
  }
  return tally;
}
