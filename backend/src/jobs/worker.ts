import { deliverHits } from '../alerts/deliver';
import { planBatches, scanBatch, type Batch } from '../alerts/scan';
import type { Context } from '../context';
import { retryPendingCharts } from '../profiles/charts';
import { sendJob, type QueueName } from './queues';
import { sweep } from './sweep';

interface Task {
  /** In UTC. A run that falls while no process is up is made up once. */
  cron?: string;
  run: (context: Context, job: { data: Batch; signal: AbortSignal }) => Promise<unknown>;
}

const TASKS: Record<QueueName, Task> = {
  'daily-alerts': {
    cron: '0 5 * * *',
    async run({ db, jobs }) {
      const batches = (await planBatches(db)).map((data) => ({ data }));
      if (batches.length > 0) await jobs.insert('alert-batch', batches);
    },
  },
  'alert-batch': {
    async run(context, { data }) {
      const tally = await scanBatch(context, data);
      context.log.info(tally, 'scanned a batch of alerts');
      await sendJob(context, 'deliveries');
    },
  },
  deliveries: { cron: '* * * * *', run: (context, { signal }) => deliverHits(context, signal) },
  'pending-charts': { cron: '*/5 * * * *', run: retryPendingCharts },
  sweep: { cron: '30 * * * *', run: sweep },
};

/** Runs jobs in this process until the context closes. Any number of workers can share a PostgreSQL. */
export async function startWorker(context: Context): Promise<void> {
  const { jobs, log } = context;
  for (const [queue, { cron, run }] of Object.entries(TASKS)) {
    if (cron) await jobs.schedule(queue, cron, null, { tz: 'UTC', missed: 'once' });

    await jobs.work<Batch>(queue, async ([job]) => {
      if (!job) return;
      await run(context, job).catch((err: unknown) => {
        log.error({ err, queue }, 'a job failed');
        // pg-boss stores what is thrown, and a database error quotes its parameters.
        throw new Error('The log has the cause.');
      });
    });
  }
}
