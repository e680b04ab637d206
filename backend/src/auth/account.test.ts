import { describe, expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../../test/client';
import { freshDatabase } from '../../test/database';
import { ok, startBackend } from '../../test/harness';
import { atOnce, backendForFile, countStatuses } from '../../test/suite';
import { buildApp } from '../app';

const backend = await backendForFile({ now: '2027-01-06T09:00:00Z' });
const { mailbox } = backend;

describe('PATCH /me', () => {
  test('changes what it names, and nothing else', async () => {
    const account = await backend.signIn();
    await account.patch('/me', { language: 'hi', email: 'unconfirmed@example.org' });
    await account.patch('/me', { saveChats: false });
    expect((await account.patch('/me', {})).body).toEqual({
      ...account.user,
      language: 'hi',
      saveChats: false,
    });
  });

  test('takes a push token from the account that had it', async () => {
    const [first, second] = await atOnce(2, () => backend.signIn());
    await first.patch('/me', { pushToken: 'shared-phone' });

    expect((await second.patch('/me', { pushToken: 'shared-phone' })).body.pushToken).toBe('shared-phone');
    expect((await first.get('/me')).body.pushToken).toBeNull();
  });

  test('leaves a push token with one account when several claim it at once', async () => {
    const accounts = await atOnce(4, () => backend.signIn());
    const claims = await atOnce(4, (n) => accounts[n].patch('/me', { pushToken: 'contested' }));

    expect(countStatuses(claims)).toEqual({ 200: 4 });
    expect(await backend.query(`select id from users where push_token = 'contested'`)).toHaveLength(1);
  });
});

describe('the address for alerts', () => {
  test('changes once its code is confirmed, and does not change how the user signs in', async () => {
    const account = await backend.signIn();
    const email = 'alerts@example.org';
    expect((await account.post('/me/alert-email', { email })).status).toBe(202);
    const code = mailbox.codeFor(email);

    expect((await account.get('/me')).body.email).toBe(account.email);
    expect((await backend.visitor.post('/auth/session', { email, code })).status).toBe(400);
    expect((await account.put('/me/alert-email', { email, code })).body).toMatchObject({
      email,
      authSubject: account.email,
    });
    expect((await backend.signIn({ email })).user.id).not.toBe(account.user.id);
  });

  test('is not confirmed by the code of another account or address', async () => {
    const [asker, stranger] = await atOnce(2, () => backend.signIn());
    await asker.post('/me/alert-email', { email: 'wanted@example.org' });
    const code = mailbox.codeFor('wanted@example.org');

    expect((await stranger.put('/me/alert-email', { email: 'wanted@example.org', code })).status).toBe(400);
    expect((await asker.put('/me/alert-email', { email: 'another@example.org', code })).status).toBe(400);
  });
});

describe('X-Time-Zone', () => {
  const zoneOf = async ({ user }) =>
    (await backend.query(`select zone from users where id = '${user.id}'`))[0].zone;

  test('is remembered, old names included, until another is reported', async () => {
    const account = await backend.signIn({ zone: 'Europe/Berlin' });
    await account.get('/me', undefined, { headers: { 'x-time-zone': 'Asia/Calcutta' } });
    await ok(apiClient(backend.apiUrl, { authorization: `Bearer ${account.token}` }).get('/me'));
    expect(await zoneOf(account)).toBe('Asia/Calcutta');
  });

  test('is refused by name when it is no zone', async () => {
    const account = await backend.signIn();
    const { status, body } = await account.get('/me', undefined, {
      headers: { 'x-time-zone': 'Mars/Olympus' },
    });

    expect([status, body.error.fields]).toEqual([400, { 'x-time-zone': 'invalid' }]);
    expect(await zoneOf(account)).toBe('Asia/Kolkata');
  });
});

describe('the rate limit', () => {
  test('is exact for an account over its sessions and servers, and starts anew after a minute', async () => {
    const options = { env: { RATE_LIMIT_PER_MINUTE: '25' }, now: '2027-01-06T09:00:00Z' };
    const limited = await startBackend(options);
    const second = await buildApp(limited.context);
    onTestFinished(() => second.close().then(limited.stop));
    const phone = await limited.signIn();
    const { headers } = await limited.signIn({ email: phone.email });
    const tablet = apiClient(`${await second.listen({ host: '127.0.0.1', port: 0 })}/api`, headers);

    const answers = await atOnce(40, (n) => (n % 2 ? phone : tablet).get('/me'));
    const refusal = answers.find(({ status }) => status === 429);

    expect(countStatuses(answers)).toEqual({ 200: 25, 429: 15 });
    expect([refusal.body.error.code, refusal.headers.get('retry-after')]).toEqual(['rate_limited', '60']);
    expect((await (await limited.signIn()).get('/me')).status).toBe(200);
    limited.clock.advance(60_000);
    expect((await phone.get('/me')).status).toBe(200);
  });

  test('counts in a table that costs no fsync', async () => {
    const unlogged = await backend.query(
      `select relname from pg_class where relpersistence = 'u' and relkind = 'r'`,
    );
    expect(unlogged).toEqual([{ relname: 'request_rates' }]);
  });
});

describe('deleting the account', () => {
  async function busyAccount() {
    const account = await backend.signIn();
    const self = await account.addProfile();
    const partner = await account.addProfile({ name: `Ravi ${self.id.slice(0, 8)}`, relation: 'partner' });
    await account.patch('/me', { pushToken: `push-${self.id}` });
    await ok(account.get(`/profiles/${self.id}/outlook`));
    await ok(account.post('/matches', { baseProfileId: self.id, partnerIds: [partner.id] }));
    for (const goal of ['risk', 'purchase', 'favourable_run']) {
      await ok(account.post('/alerts', { profileId: self.id, goal, channels: ['push', 'email'] }));
    }
    await ok(account.post('/me/alert-email', { email: `other-${account.email}` }));
    await ok(backend.visitor.post('/auth/code', { email: account.email }));
    await backend.runAlerts();
    return account;
  }

  async function rowCounts() {
    const tables = await backend.query(`select tablename from pg_tables where schemaname = 'public'`);
    const counts = tables.map(({ tablename }) => `(select count(*)::int from ${tablename}) as ${tablename}`);
    return (
      await backend.query(`select ${counts.join()}, (select count(*)::int from pgboss.job) as jobs`)
    )[0];
  }

  test('leaves every table as it was before the account, and ends all its sessions', async () => {
    await busyAccount();
    const before = await rowCounts();
    const account = await busyAccount();
    const tablet = await backend.signIn({ email: account.email });
    await backend.visitor.post('/auth/code', { email: account.email });
    const endings = [];
    backend.context.events.on('ended', (ending) => endings.push(ending));

    expect((await account.delete('/me')).status).toBe(204);
    expect(await rowCounts()).toEqual(before);
    expect(endings).toEqual([{ userId: account.user.id }]);
    expect((await tablet.get('/me')).status).toBe(401);
    expect((await (await backend.signIn({ email: account.email })).get('/profiles')).body).toEqual({
      profiles: [],
    });
  });
});

test('accounts, sessions and profiles outlast a restart', async () => {
  const database = await freshDatabase();
  const first = await startBackend({ database });
  const account = await first.signIn();
  const profile = await account.addProfile();
  await first.stop();

  const second = await startBackend({ database });
  onTestFinished(() => second.stop().then(database.remove));
  expect((await apiClient(second.apiUrl, account.headers).get('/profiles')).body.profiles).toEqual([profile]);
});
