import { EventEmitter } from 'node:events';
import type { Instant } from '@astro/contract';
import type { PgBoss } from 'pg-boss';
import { localPushSender, type PushSender } from './alerts/push';
import { createAnswerer, type Answerer } from './chat/answerers';
import { openDatabase, type Db } from './db';
import { openJobs } from './jobs/queues';
import { createLog, type Log } from './log';
import { createMailer, type Mailer } from './mail/mailer';
import type { Settings } from './settings';

export type Clock = () => Instant;

/** What has just ended. With only `userId`, the whole account. */
export interface Ending {
  userId: string;
  sessionId?: string;
  profileId?: string;
  matchId?: string;
}

/** The parts that reach outside the program, which a caller may pass in. */
export interface Parts {
  clock: Clock;
  log: Log;
  mailer: Mailer;
  pushSender: PushSender;
  answerer: Answerer;
}

/** All that routes and jobs work with. */
export interface Context extends Parts {
  settings: Settings;
  db: Db;
  jobs: PgBoss;
  /** Within this process. `ended` follows a sign-out or a deletion, so that running answers can stop. */
  events: EventEmitter<{ ended: [Ending] }>;
  close: () => Promise<void>;
}

export async function openContext(settings: Settings, parts: Partial<Parts> = {}): Promise<Context> {
  const { clock = Date.now, log = createLog(settings.LOG_LEVEL), mailer = createMailer(settings) } = parts;
  const database = await openDatabase(settings, log);
  const { db } = database;
  const jobs = await openJobs(database, log).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });

  return {
    settings,
    clock,
    log,
    mailer,
    pushSender: parts.pushSender ?? localPushSender(db),
    answerer: parts.answerer ?? createAnswerer(settings),
    db,
    jobs,
    events: new EventEmitter(),
    async close() {
      await jobs.stop();
      mailer.close();
      await database.close();
    },
  };
}
