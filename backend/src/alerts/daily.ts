import type { Context } from '../context';
import { deliveries } from '../db/schema';
import { deliverHits } from './deliver';
import { planBatches, scanBatch, type Tally } from './scan';

export interface AlertRun extends Tally {
  mails: number;
  pushes: number;
  /** Mails and pushes that a later pass has to send. */
  waiting: number;
}

/** The whole daily job in this process, where the schedule spreads it over the workers. */
export async function runAlertsOnce(context: Context): Promise<AlertRun> {
  const total = { rules: 0, hits: 0, failed: 0 };
  for (const batch of await planBatches(context.db)) {
    const { rules, hits, failed } = await scanBatch(context, batch);
    total.rules += rules;
    total.hits += hits;
    total.failed += failed;
  }
  return { ...total, ...(await deliverHits(context)), waiting: await context.db.$count(deliveries) };
}
