import { DAY_MS } from '@astro/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freshDatabase } from '../../test/database';
import { ok, startBackend } from '../../test/harness';
import { sweep } from './sweep';
import { startWorker } from './worker';

vi.mock('@astro/jyotish', async (importOriginal) => ({
  ...(await importOriginal()),
  windowToAnnounce: (_forecast, _watch, horizon, last) => (last ? null : horizon),
}));

async function accountWithRule(backend, channels) {
  const account = await backend.signIn();
  const { id: profileId } = await account.addProfile();
  await ok(account.post('/alerts', { profileId, goal: 'purchase', channels }));
  return { ...account, profileId };
}

test('the 05:00 UTC run is made up once after days of being down, and its mail goes out', async () => {
  const database = await freshDatabase();
  const before = await startBackend({ database });
  await startWorker(before.context);
  const { email, user, profileId } = await accountWithRule(before, ['email']);
  expect(await before.context.jobs.getSchedule('daily-alerts')).toMatchObject({
    cron: '0 5 * * *',
    timezone: 'UTC',
  });
  await before.context.jobs.stop();
  // The queue reads the database's clock, so its own records are moved into the past.
  await before.query(`delete from pgboss.job`);
  await before.query(`update pgboss.version set cron_on = now() - interval '3 days'`);
  await before.query(
    `update pgboss.schedule set created_on = now() - interval '9 days', sent_on = now() - interval '3 days'`,
  );
  await before.stop();

  const after = await startBackend({ database });
  onTestFinished(() => after.stop().then(database.remove));
  await startWorker(after.context);

  await vi.waitFor(() => expect(after.mailbox.to(email)).toHaveLength(1), { timeout: 50_000, interval: 200 });
  expect(await after.context.jobs.findJobs('daily-alerts')).toHaveLength(1);
  for (const id of [user.id, profileId])
    expect((await after.tablesHolding(id)).join()).not.toContain('pgboss');
});

test('the sweep deletes what has expired, and only that', async () => {
  const backend = await startBackend({ now: '2027-01-06T05:00:00Z' });
  onTestFinished(backend.stop);
  const account = await accountWithRule(backend, ['push']);
  await account.patch('/me', { pushToken: 'phone' });
  await backend.runAlerts();
  await backend.visitor.post('/auth/code', { email: 'unused@example.org' });
  await ok(account.get(`/profiles/${account.profileId}/outlook`));

  const tables = ['codes', 'counters', 'outlooks', 'pushes', 'sessions', 'alert_hits'];
  async function filledAfter(wait) {
    backend.clock.advance(wait);
    await sweep(backend.context);
    const filled = [];
    for (const table of tables)
      if ((await backend.query(`select from ${table}`)).length > 0) filled.push(table);
    return filled;
  }

  expect(await filledAfter(0)).toEqual(tables);
  expect(await filledAfter(11 * 60_000)).toEqual(tables.slice(1));
  expect(await filledAfter(DAY_MS)).toEqual(tables.slice(1));
  expect(await filledAfter(DAY_MS)).toEqual(tables.slice(3));
  expect(await filledAfter(14 * DAY_MS)).toEqual(tables.slice(4));
  expect(await filledAfter(75 * DAY_MS)).toEqual(['alert_hits']);
});
