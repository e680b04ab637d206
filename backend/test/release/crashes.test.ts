import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { ask, startAsking } from '../asking';
import { ok } from '../client';
import { gate } from '../model-server';
import { seedRules } from '../seed';
import { atOnce } from '../suite';
import { siteForTest } from './site';

// After a kill, the embedded database's lock takes ten seconds to go stale.
vi.setConfig({ testTimeout: 240_000 });

test('kill -9 during writes loses none that was acknowledged', async () => {
  const site = await siteForTest();
  const server = await site.serve();
  const accounts = await atOnce(6, server.signIn);
  const acknowledged = accounts.map(() => []);

  await atOnce(accounts.length, async (index) => {
    const body = await accounts[index].profileInput({ relation: 'friend' });
    for (;;) {
      const answer = await accounts[index].post('/profiles', body).catch(() => null);
      if (answer?.status !== 201) return;
      acknowledged[index].push(answer.body.id);
      if (acknowledged.flat().length === 40) server.child.kill('SIGKILL');
    }
  });
  await server.exited;
  expect(acknowledged.flat().length).toBeGreaterThanOrEqual(40);

  const restarted = await site.serve();
  for (const [index, account] of accounts.entries()) {
    const { profiles } = await ok(restarted.as(account).get('/profiles'));
    expect(profiles.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged[index]));
    for (const { id } of profiles) await ok(restarted.as(account).get(`/profiles/${id}/chart`));
  }
});

test('kill -9 during an answer leaves it failed, and a retry gives one question and one answer', async () => {
  const site = await siteForTest();
  const server = await site.serve();
  const account = await server.signIn();
  const { id: profileId } = await account.addProfile();
  site.model.willReply({ pieces: ['Yes, '], end: 'hang' });
  const { threadId, id, next } = await startAsking(account, { profileId });
  await next();
  await server.stop('SIGKILL');

  const client = (await site.serve()).as(account);
  const statuses = async () =>
    (await ok(client.get(`/threads/${threadId}/messages`))).messages.map(
      ({ role, status }) => `${role} ${status}`,
    );
  await expect.poll(statuses, { timeout: 60_000, interval: 500 }).toEqual(['user done', 'assistant failed']);

  const retry = await ask(client, { profileId, threadId, id });
  expect([retry.text, retry.done.remaining]).toEqual(['Yes, take the offer. Read it twice first.', 29]);
  expect(await statuses()).toEqual(['user done', 'assistant done']);
});

test('SIGTERM lets a running answer finish', async () => {
  const site = await siteForTest();
  const server = await site.serve();
  const account = await server.signIn();
  const rest = gate();
  site.model.willReply({ pieces: ['Yes, ', rest, 'take the offer.'] });
  const answer = await startAsking(account, { profileId: (await account.addProfile()).id });
  await answer.next();

  const stopped = server.stop('SIGTERM');
  await server.printed(/Stopping/);
  rest.open();

  expect(await answer.finish()).toMatchObject({ text: 'Yes, take the offer.', done: { saved: true } });
  expect((await stopped).code).toBe(0);
  expect(await site.inspect(({ tablesHolding }) => tablesHolding('Yes, take the offer.'))).toEqual([
    'messages',
  ]);
});

test('kill -9 during the daily job doubles no hit, and the next run makes the rest', async () => {
  const site = await siteForTest();
  await site.inspect((backend) => seedRules(backend, 3000));
  const counts = () =>
    site.inspect(async ({ query }) => {
      const [row] = await query(`
        select count(*)::int as hits, count(distinct rule_id)::int as rules,
               (select count(*)::int from alert_rules where last_fired_on is not null) as fired
        from alert_hits`);
      return row;
    });

  const job = site.run(['alerts'], { LOG_LEVEL: 'debug' });
  await job.printed(/scanned a page of alerts/);
  await sleep(20);
  await job.stop('SIGKILL');
  const partial = await counts();

  expect((await site.run(['alerts']).exited).code).toBe(0);
  const whole = await counts();
  expect(partial.hits).toBeGreaterThan(0);
  expect(whole.hits).toBeGreaterThan(partial.hits);
  for (const { hits, rules, fired } of [partial, whole]) expect([rules, fired]).toEqual([hits, hits]);
  expect((await site.run(['alerts']).exited).output).toContain('New hits: 0.');
});
