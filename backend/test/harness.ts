import { sql } from 'drizzle-orm';
import { runAlertsOnce } from '../src/alerts/daily';
import { buildApp } from '../src/app';
import { openContext, type Parts } from '../src/context';
import { createLog } from '../src/log';
import { readSettings } from '../src/settings';
import { apiClient, signIn, type SignInOptions } from './client';
import { testClock } from './clock';
import { freshDatabase, type TestDatabase } from './database';
import { startMailbox } from './mailbox';

export { ok, type Account } from './client';

export interface BackendOptions {
  /** Settings, as in the environment. */
  env?: Record<string, string>;
  /** Where the clock stands. Without it, it follows real time. */
  now?: string;
  parts?: Partial<Parts>;
  /** A database to share or reopen, which `stop` then leaves in place. */
  database?: TestDatabase;
}

/** The real backend, listening on a free port, with an empty database and an SMTP server of its own. */
export async function startBackend({ env, now, parts, database: given }: BackendOptions = {}) {
  const [database, mailbox] = await Promise.all([given ?? freshDatabase(), startMailbox()]);
  const settings = readSettings({
    PORT: '0',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Astrology Guidance <guidance@example.org>',
    LOG_LEVEL: 'info',
    ...database.env,
    ...env,
  });
  const clock = testClock(now);
  const logLines: string[] = [];
  const log = createLog(settings.LOG_LEVEL, {
    write(line) {
      logLines.push(line);
      if (line.includes('"code":"internal"')) console.error(line);
    },
  });

  const context = await openContext(settings, { clock: clock.now, log, ...parts });
  const app = await buildApp(context);
  const url = await app.listen({ port: settings.PORT, host: settings.HOST });
  const apiUrl = `${url}/api`;

  const query = async (text: string) => (await context.db.execute(sql.raw(text))).rows;

  return {
    url,
    apiUrl,
    app,
    context,
    clock,
    mailbox,
    logLines,
    /** A client that is not signed in. */
    visitor: apiClient(apiUrl),
    signIn: (options?: SignInOptions) => signIn(apiUrl, mailbox, options),
    query,
    /** The daily job, at the clock's time. No worker runs unless a test calls `startWorker(context)`. */
    runAlerts: () => runAlertsOnce(context),

    /** The tables, the job queue's too, with a row that holds the text. */
    async tablesHolding(text: string): Promise<string[]> {
      const holding = [];
      const tables = await query(
        `select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'pgboss')`,
      );
      for (const { name } of tables) {
        const { rows } = await context.db.execute(
          sql`select from ${sql.raw(name)} t where strpos(t::text, ${text}) > 0 limit 1`,
        );
        if (rows.length > 0) holding.push(name.replace('public.', ''));
      }
      return holding.sort();
    },

    async stop() {
      await app.close();
      await context.close();
      await mailbox.stop();
      if (!given) await database.remove();
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
