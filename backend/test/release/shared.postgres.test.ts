import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { rm } from 'node:fs/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ask } from '../asking';
import { apiClient, ok } from '../client';
import { freshDatabase } from '../database';
import { startBackend } from '../harness';
import { postgresTool, startPostgres } from '../postgres';
import { furnishedAccount, seedRules } from '../seed';
import { atOnce, countStatuses } from '../suite';
import { readEverything } from './everything';
import { siteForTest } from './site';

vi.setConfig({ testTimeout: 240_000 });

test('three processes start at once on an empty database, and share their limits exactly', async () => {
  const site = await siteForTest();
  const servers = await atOnce(3, () => site.serve());
  const account = await servers[0].signIn();
  const { id: profileId } = await account.addProfile();
  const friend = await account.profileInput({ relation: 'friend' });
  const through = (index: number) => servers[index % servers.length].as(account);

  expect(countStatuses(await atOnce(45, (index) => ask(through(index), { profileId })))).toEqual({
    200: 30,
    429: 15,
  });
  expect(countStatuses(await atOnce(30, (index) => through(index).post('/profiles', friend)))).toEqual({
    201: 19,
    409: 11,
  });
  const schedules = await site.inspect(({ query }) =>
    query(`select cron from pgboss.schedule where name = 'daily-alerts'`),
  );
  expect(schedules).toEqual([{ cron: '0 5 * * *' }]);
});

test('two workers share the batches of the daily job, and two runs make each hit once', async () => {
  const site = await siteForTest();
  await site.inspect(async (backend) => {
    await seedRules(backend, 5001);
    await atOnce(2, () => site.run(['worker']).printed(/running/));
    await atOnce(2, () => backend.context.jobs.send('daily-alerts'));

    const finished = () =>
      backend.query(
        `select count(*)::int as batches from pgboss.job where name = 'alert-batch' and state = 'completed'`,
      );
    await expect.poll(finished, { timeout: 180_000, interval: 500 }).toEqual([{ batches: 4 }]);
    const [{ hits, rules }] = await backend.query(
      'select count(*)::int as hits, count(distinct rule_id)::int as rules from alert_hits',
    );
    expect(hits).toBeGreaterThan(2000);
    expect(rules).toBe(hits);
    expect(await backend.runAlerts()).toMatchObject({ rules: 5001, hits: 0 });
  });
});

test('a server outlives a crash of PostgreSQL, and nothing acknowledged is lost', async () => {
  const postgres = await startPostgres();
  const site = await siteForTest({ env: { DATABASE_URL: postgres.url }, remove: postgres.remove });
  const account = await (await site.serve()).signIn();
  const { id: profileId } = await account.addProfile();
  await ask(account, { profileId });
  const before = await readEverything(account);

  await postgres.crash();
  expect((await account.get('/profiles')).body.error.code).toBe('unavailable');
  await postgres.start();

  await expect.poll(async () => (await account.get('/health')).status, { timeout: 30_000 }).toBe(200);
  expect(await readEverything(account)).toEqual(before);
  expect((await ask(account, { profileId })).done.remaining).toBe(28);
  await ok(account.post('/alerts', { profileId, goal: 'risk', channels: ['inbox'] }));
});

test('pg_dump of a running server restores into an empty database', async () => {
  const now = '2027-01-06T09:00:00Z';
  const [original, database] = await Promise.all([startBackend({ now }), freshDatabase()]);
  const { account } = await furnishedAccount(original);
  const before = await readEverything(account);
  const file = join(tmpdir(), `${account.user.id}.dump`);
  await postgresTool('pg_dump', '--format=custom', `--file=${file}`, original.context.settings.DATABASE_URL);
  await original.stop();

  await postgresTool('pg_restore', '--no-owner', `--dbname=${database.env.DATABASE_URL}`, file);
  const restored = await startBackend({ database, now });
  onTestFinished(() => restored.stop().then(() => Promise.all([database.remove(), rm(file)])));
  expect(await readEverything(apiClient(restored.apiUrl, account.headers))).toEqual(before);
});
