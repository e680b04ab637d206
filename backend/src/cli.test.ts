import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../test/client';
import { runCommand } from '../test/command';
import { freshDatabase, freshEmbedded } from '../test/database';
import { ok, startBackend } from '../test/harness';

test.each([
  [['--help'], {}, 0, /Usage: astrology-guidance[^]*worker[^]*alerts/],
  [['--version'], {}, 0, /^\d+\.\d+\.\d+\n$/],
  [['dance'], {}, 1, /^There is no command "dance"/],
  [['--loud'], {}, 1, /--loud[^]*--help/],
  [[], { PORT: 'eighty' }, 1, /^The setting PORT [^\n]+\n$/],
])('%j with %j exits with %i', async (args, env, code, output) => {
  expect(await runCommand(args, env).exited).toEqual({ code, output: expect.stringMatching(output) });
});

test('serves, refuses a second process on its folder, and finishes a request after SIGTERM', async () => {
  const database = await freshEmbedded();
  const server = runCommand([], database.env);
  onTestFinished(() => server.stop('SIGKILL').then(database.remove));
  const [url] = await server.printed(/http:\S+/);
  expect((await apiClient(`${url}/api`).get('/health')).status).toBe(200);

  expect(await runCommand(['alerts'], database.env).exited).toEqual({
    code: 1,
    output: expect.stringMatching(/^Another process is using the database[^\n]+\n$/),
  });

  const { port, hostname } = new URL(url);
  const [unused, slow] = [connect(port, hostname), connect(port, hostname).setEncoding('utf8')];
  const body = '{"email":"asha@example.org"}';
  const head = [
    'POST /api/auth/code HTTP/1.1',
    'host: local',
    'expect: 100-continue',
    'content-type: application/json',
  ];
  slow.write([...head, `content-length: ${body.length}`, '', ''].join('\r\n'));
  await once(slow, 'data');
  const stopped = server.stop();
  await server.printed(/Stopping/);
  slow.write(body);

  expect((await once(slow, 'data'))[0]).toMatch(/^HTTP\/1.1 202/);
  expect(await stopped).toEqual({ code: 0, output: expect.stringMatching(/Subject: \d{6}/) });
  unused.destroy();
}, 120_000);

test('`alerts` runs the job once and sends its mail before it exits', async () => {
  const database = await freshDatabase();
  const backend = await startBackend({ database });
  const account = await backend.signIn();
  // Whatever today's sky is, one of many charts has a window in the next two weeks.
  for (let year = 1970; year < 1985; year++) {
    const { id: profileId } = await account.addProfile({ relation: 'friend', birthDate: `${year}-03-01` });
    await ok(account.post('/alerts', { profileId, goal: 'purchase', channels: ['email'] }));
  }
  await backend.stop();
  const { mailbox, context } = backend;
  await mailbox.resume();
  onTestFinished(() => mailbox.stop().then(database.remove));

  const env = { ...database.env, SMTP_URL: mailbox.url, MAIL_FROM: context.settings.MAIL_FROM };
  const { code, output } = await runCommand(['alerts'], env).exited;
  const mails = mailbox.mails.filter(({ subject }) => subject.includes('purchase')).length;

  expect(mails).toBeGreaterThan(0);
  expect([code, output]).toEqual([
    0,
    `Rules read: 15. New hits: ${mails}. Mails sent: ${mails}. Pushes sent: 0.\n`,
  ]);
}, 120_000);
