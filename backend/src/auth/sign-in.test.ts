import { DAY_MS } from '@astro/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { apiClient } from '../../test/client';
import { startBackend } from '../../test/harness';
import { atOnce, backendForFile, countStatuses } from '../../test/suite';

const MINUTE = 60_000;
const backend = await backendForFile({ now: '2027-01-06T09:00:00Z' });
const { visitor, mailbox, clock } = backend;

async function mailedCode(email) {
  await visitor.post('/auth/code', { email });
  return mailbox.codeFor(email);
}
const redeem = (email, code) => visitor.post('/auth/session', { email, code });
const other = (code) => (code === '000000' ? '000001' : '000000');

describe('a code', () => {
  test('is in the subject and text of the mail, and nowhere else', async () => {
    const answer = await visitor.post('/auth/code', { email: 'mail@example.org' });
    const code = mailbox.codeFor('mail@example.org');

    expect(answer).toMatchObject({ status: 202, body: { delivery: 'email' } });
    expect(mailbox.to('mail@example.org')).toMatchObject([{ text: expect.stringContaining(code) }]);
    expect(await backend.query('select * from codes')).not.toContainEqual(
      expect.objectContaining({ code_hash: code }),
    );
    expect(await backend.tablesHolding('mail@example.org')).toEqual([]);
  });

  test('signs in to one account, however the address and digits are typed', async () => {
    const { user } = await backend.signIn({ email: 'asha@example.org', language: 'ta' });
    await visitor.post('/auth/code', { email: ' Asha@Example.org ' });
    const tamilDigits = mailbox
      .codeFor('asha@example.org')
      .replace(/\d/g, (digit) => `${'௦௧௨௩௪௫௬௭௮௯'[digit]} `);

    const again = await visitor.post('/auth/session', {
      email: 'ASHA@example.org',
      code: tamilDigits,
      language: 'en',
    });

    expect(again.body.user).toEqual({
      id: user.id,
      authSubject: 'asha@example.org',
      email: 'asha@example.org',
      language: 'ta',
      saveChats: true,
      pushToken: null,
      createdAt: '2027-01-06T09:00:00.000Z',
    });
  });

  test('works once, also when sent several times at once', async () => {
    const code = await mailedCode('once@example.org');
    expect(countStatuses(await atOnce(5, () => redeem('once@example.org', code)))).toEqual({
      200: 1,
      400: 4,
    });
  });

  test.each([
    [10 * MINUTE - 1, 200],
    [10 * MINUTE, 400],
  ])('after %i ms gets %i', async (wait, status) => {
    const code = await mailedCode('late@example.org');
    clock.advance(wait);
    expect((await redeem('late@example.org', code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries at once gets %i', async (tries, status) => {
    const email = `tries${tries}@example.org`;
    const code = await mailedCode(email);
    const wrong = await atOnce(tries, () => redeem(email, other(code)));

    expect(wrong.map(({ body }) => body.error.code)).toEqual(Array(tries).fill('invalid_code'));
    expect((await redeem(email, code)).status).toBe(status);
  });

  test('is good for its own address only', async () => {
    const code = await mailedCode('mine@example.org');
    expect((await redeem('theirs@example.org', code)).status).toBe(400);
  });

  test('is printed in the terminal when there is no SMTP', async () => {
    const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
    const plain = await startBackend({ env: { SMTP_URL: '' } });
    onTestFinished(() => (printed.mockRestore(), plain.stop()));

    const { body } = await plain.visitor.post('/auth/code', { email: 'local@example.org' });
    const [, code] = /Subject: (\d{6})/.exec(printed.mock.calls.join());

    expect(body).toEqual({ delivery: 'terminal' });
    expect((await plain.visitor.post('/auth/session', { email: 'local@example.org', code })).status).toBe(
      200,
    );
  });
});

describe('requests for codes', () => {
  const ask = (email) => visitor.post('/auth/code', { email });

  test('are five in ten minutes and thirty a day for an address', async () => {
    for (let round = 0; round < 6; round++) {
      expect(countStatuses(await atOnce(7, () => ask('eager@example.org')))).toEqual({ 202: 5, 429: 2 });
      clock.advance(10 * MINUTE);
    }
    expect((await ask('eager@example.org')).body.error.code).toBe('rate_limited');
    clock.advance(DAY_MS);
    expect((await ask('eager@example.org')).status).toBe(202);
  });

  test('are limited for each caller, whom only a trusted proxy can name', async () => {
    const mailer = { delivery: 'email', send: async () => {}, close() {} };
    for (const [TRUST_PROXY, fromAnotherAddress] of [
      ['loopback', 202],
      ['', 429],
    ]) {
      const limited = await startBackend({
        env: { RATE_LIMIT_PER_MINUTE: '60', TRUST_PROXY },
        parts: { mailer },
      });
      onTestFinished(() => limited.stop());
      const askFrom = (ip, n) =>
        apiClient(limited.apiUrl, { 'x-forwarded-for': ip }).post('/auth/code', {
          email: `${n}@example.org`,
        });

      // One IPv6 network is one caller.
      expect(countStatuses(await atOnce(63, (n) => askFrom(`2001:db8::${n}`, n)))).toEqual({
        202: 60,
        429: 3,
      });
      expect((await askFrom('192.0.2.1', 'other')).status).toBe(fromAnotherAddress);
    }
  });

  test('say when the mail server is down, and do not count then', async () => {
    await mailbox.stop();
    for (let attempt = 0; attempt < 6; attempt++) {
      expect(await ask('outage@example.org')).toMatchObject({
        status: 503,
        body: { error: { code: 'mail_unavailable' } },
      });
    }
    await mailbox.resume();
    expect((await ask('outage@example.org')).status).toBe(202);
  });
});

describe('a session', () => {
  test('is stored as a hash', async () => {
    const { token } = await backend.signIn();
    expect(await backend.tablesHolding(token)).toEqual([]);
  });

  test('lasts until 90 days after its last use', async () => {
    const account = await backend.signIn();
    for (const wait of [30 * MINUTE, 90 * DAY_MS, 90 * DAY_MS]) {
      clock.advance(wait);
      expect((await account.get('/me')).status).toBe(200);
    }
    clock.advance(90 * DAY_MS + 61 * MINUTE);
    expect(await account.get('/me')).toMatchObject({
      status: 401,
      body: { error: { code: 'unauthorized' } },
    });
  });

  test('is not written by each request', async () => {
    const account = await backend.signIn();
    const versions = () =>
      backend.query(`select xmin::text from sessions where user_id = '${account.user.id}'`);
    const before = await versions();
    clock.advance(20 * MINUTE);
    await account.get('/me');
    expect(await versions()).toEqual(before);
  });

  test('ends at sign-out with its push token, and leaves other phones signed in', async () => {
    const phone = await backend.signIn();
    const tablet = await backend.signIn({ email: phone.email });
    await phone.patch('/me', { pushToken: 'phone' });

    expect((await phone.delete('/auth/session')).status).toBe(204);
    expect((await phone.get('/me')).status).toBe(401);
    expect((await tablet.get('/me')).body.pushToken).toBeNull();
  });

  test.each(['', 'Bearer', 'Bearer unknown', 'Basic abc'])('is not opened by "%s"', async (authorization) => {
    expect((await visitor.get('/me', undefined, { headers: { authorization } })).status).toBe(401);
  });
});
