import { onTestFinished } from 'vitest';
import { apiClient, signIn, type Account } from '../client';
import { runCommand } from '../command';
import { freshDatabase, type TestDatabase } from '../database';
import { startBackend, type Backend } from '../harness';
import { startMailbox } from '../mailbox';
import { startModelServer } from '../model-server';

/** A database, a mail server and a model for one test, on which it starts and kills real processes. */
export async function siteForTest(given?: TestDatabase) {
  const [database, mailbox, model] = await Promise.all([
    given ?? freshDatabase(),
    startMailbox(),
    startModelServer(),
  ]);
  const settings = {
    ...database.env,
    ...model.env,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'guidance@example.org',
    RATE_LIMIT_PER_MINUTE: '100000',
  };
  const processes: ReturnType<typeof runCommand>[] = [];
  onTestFinished(async () => {
    await Promise.all(processes.map((each) => each.stop('SIGKILL')));
    await Promise.all([mailbox.stop(), model.stop(), database.remove()]);
  }, 60_000);

  function run(args: string[], env = {}) {
    processes.push(runCommand(args, { ...settings, ...env }));
    return processes.at(-1);
  }

  return {
    database,
    mailbox,
    model,
    run,
    async serve(env = {}, args: string[] = []) {
      const server = run(args, env);
      const [url] = await server.printed(/http:\S+/);
      return {
        ...server,
        signIn: () => signIn(`${url}/api`, mailbox),
        /** The account's session, against this process. */
        as: (account: Account) => apiClient(`${url}/api`, account.headers),
      };
    },
    /** Opens the database in this process for a moment. */
    async inspect<Result>(look: (backend: Backend) => Promise<Result>): Promise<Result> {
      const backend = await startBackend({ database });
      return look(backend).finally(backend.stop);
    },
  };
}
