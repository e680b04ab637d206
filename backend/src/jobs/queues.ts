import { PgBoss, type Queue } from 'pg-boss';
import type { Context } from '../context';
import type { Database } from '../db';
import type { Log } from '../log';

// A job only says that there is work. What the work is stands in our own tables, so that the queue holds nothing
// about a person, and a job that runs twice does no harm.
const RETRIED = { retryLimit: 8, retryDelay: 5, retryBackoff: true, heartbeatSeconds: 30 };

const QUEUES = {
  'pending-charts': { policy: 'short', retryLimit: 0 },
  'daily-alerts': RETRIED,
  'alert-batch': RETRIED,
  deliveries: { policy: 'short', retryLimit: 0, deleteAfterSeconds: 3600 },
  sweep: { policy: 'short', retryLimit: 0 },
} satisfies Record<string, Omit<Queue, 'name'>>;
export type QueueName = keyof typeof QUEUES;

/** Lets this process send jobs. `startWorker` also runs them. */
export async function openJobs({ forJobs }: Database, log: Log): Promise<PgBoss> {
  const jobs = new PgBoss({ ...forJobs, registerInstance: false });
  jobs.on('error', (err) => log.warn({ err }, 'the job queue failed'));
  await jobs.start();
  for (const [name, options] of Object.entries(QUEUES)) await jobs.createQueue(name, options);
  return jobs;
}

/** Asks for scheduled work ahead of its time. A failure is only logged, since the schedule makes up for it. */
export async function sendJob({ jobs, log }: Context, queue: QueueName): Promise<void> {
  await jobs.send(queue).catch((err: unknown) => log.warn({ err, queue }, 'a job could not be queued'));
}
