import { addDays, DAY_MS } from '@astro/contract';
import { windowToAnnounce } from '@astro/jyotish';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { ok } from '../../test/harness';
import { atOnce, backendForFile } from '../../test/suite';
import { runAlertsOnce } from './daily';

// A stubbed window, from two to four days ahead, so that these tests do not depend on the sky.
vi.mock('@astro/jyotish', async (importOriginal) => ({
  ...(await importOriginal()),
  windowToAnnounce: vi.fn((_forecast, _watch, { from }, last) =>
    last && last.to >= from ? null : { from: addDays(from, 2), to: addDays(from, 4) },
  ),
}));

const backend = await backendForFile({ now: '2027-01-06T05:00:00Z' });
const { mailbox, clock, runAlerts } = backend;

let account, profileId;
beforeEach(async () => {
  await backend.query('delete from users');
  account = await backend.signIn();
  profileId = (await account.addProfile()).id;
});

const addRule = (fields) =>
  ok(account.post('/alerts', { profileId, goal: 'purchase', channels: ['inbox'], ...fields }));
const hits = async () => (await ok(account.get('/inbox'))).hits;
const alertMails = (address = account.email) =>
  mailbox.to(address).filter(({ subject }) => !/\d{6}/.test(subject));

describe('mail', () => {
  test('goes once, however often and however many times at once the job runs', async () => {
    const rule = await addRule({ channels: ['inbox', 'email'] });
    await atOnce(3, runAlerts);
    await runAlerts();

    const text = expect.stringContaining('from 8 January to 10 January');
    expect(await hits()).toEqual([
      {
        id: expect.any(String),
        ruleId: rule.id,
        profileId,
        date: '2027-01-06',
        windowStart: '2027-01-08',
        windowEnd: '2027-01-10',
        title: 'A window for a major purchase',
        text,
        read: false,
        deliveredVia: ['inbox', 'email'],
      },
    ]);
    expect(alertMails()).toMatchObject([{ subject: 'A window for a major purchase', text }]);
    expect((await account.get('/alerts')).body.alerts).toMatchObject([{ lastFiredOn: '2027-01-06' }]);
  });

  test('is retried after an outage, without a second hit', async () => {
    await atOnce(7, () => addRule({ channels: ['email'] }));
    await mailbox.stop();
    expect(await runAlerts()).toMatchObject({ hits: 7, mails: 0, waiting: 7 });
    expect((await hits()).map(({ deliveredVia }) => deliveredVia)).toEqual(Array(7).fill(['inbox']));

    await mailbox.resume();
    expect(await runAlerts()).toMatchObject({ hits: 0, mails: 7, waiting: 0 });
    expect((await hits()).map(({ deliveredVia }) => deliveredVia)).toEqual(Array(7).fill(['inbox', 'email']));
    expect(alertMails()).toHaveLength(7);
  });

  test('is dropped once its window has passed', async () => {
    await addRule({ channels: ['email'], endsOn: '2027-01-09' });
    await mailbox.stop();
    await runAlerts();
    await mailbox.resume();
    clock.advance(5 * DAY_MS);

    expect(await runAlerts()).toMatchObject({ mails: 0, waiting: 0 });
  });

  test('that a killed sender held is sent after five minutes', async () => {
    await addRule({ channels: ['email'] });
    await new Promise((stuck) => {
      const mailer = { send: () => new Promise(() => stuck()) };
      void runAlertsOnce({ ...backend.context, mailer });
    });

    expect(await runAlerts()).toMatchObject({ mails: 0, waiting: 1 });
    clock.advance(5 * 60_000);
    expect(await runAlerts()).toMatchObject({ mails: 1, waiting: 0 });
  });

  test('to an address that does not exist is given up, and stays out of the log', async () => {
    await addRule({ channels: ['email'] });
    mailbox.refused.add(account.email);

    expect(await runAlerts()).toMatchObject({ hits: 1, mails: 0, waiting: 0 });
    expect(await hits()).toMatchObject([{ deliveredVia: ['inbox'] }]);
    expect(backend.logLines.join()).not.toContain(account.email);
  });

  test('goes to the confirmed address, and keeps typed text as text', async () => {
    const email = 'alerts@example.org';
    await account.post('/me/alert-email', { email });
    await account.put('/me/alert-email', { email, code: mailbox.codeFor(email) });
    const relative = await account.addProfile({ name: '<b>Zoë</b> {wish}', relation: 'sibling' });
    const customText = '=1+1\r\nBcc: x@example.org';
    await addRule({ profileId: relative.id, goal: 'custom', customText, channels: ['email'] });
    await runAlerts();

    const [mail] = alertMails(email);
    expect([mail.to, mail.html, alertMails()]).toEqual([[email], false, []]);
    expect(mail.text).toContain('<b>Zoë</b> {wish}');
    expect(mail.text).toContain('=1+1 Bcc: x@example.org');
  });
});

describe('a push', () => {
  const collect = (token, who = account) => who.post('/pushes/collect', { token });

  test('is handed over once, to the account that holds the token', async () => {
    await account.patch('/me', { pushToken: 'phone' });
    await addRule({ channels: ['push'] });
    await runAlerts();
    const [{ id, title, text, deliveredVia }] = await hits();

    expect(deliveredVia).toEqual(['inbox', 'push']);
    expect((await collect('phone', await backend.signIn())).status).toBe(404);
    expect((await collect('phone')).body.pushes).toEqual([{ hitId: id, title, text }]);
    expect((await collect('phone')).body.pushes).toEqual([]);
  });

  test('does not reach the next user of the phone', async () => {
    await account.patch('/me', { pushToken: 'phone' });
    await addRule({ channels: ['push'] });
    await runAlerts();
    const next = await backend.signIn();
    await next.patch('/me', { pushToken: 'phone' });

    expect((await collect('phone', next)).body.pushes).toEqual([]);
  });

  test('is not claimed without a token, or while the sender fails', async () => {
    await addRule({ channels: ['push'] });
    expect(await runAlerts()).toMatchObject({ hits: 1, pushes: 0, waiting: 0 });

    await account.patch('/me', { pushToken: 'phone' });
    await addRule({ channels: ['push'] });
    await runAlertsOnce({
      ...backend.context,
      pushSender: { send: () => Promise.reject(new Error('down')) },
    });
    expect(await hits()).toMatchObject([{ deliveredVia: ['inbox'] }, { deliveredVia: ['inbox'] }]);
    expect(await runAlerts()).toMatchObject({ hits: 0, pushes: 1 });
  });
});

describe('the job', () => {
  test('goes on past a rule that fails', async () => {
    await atOnce(3, () => addRule());
    windowToAnnounce.mockImplementationOnce(() => {
      throw new Error('broken');
    });
    expect(await runAlerts()).toMatchObject({ rules: 3, hits: 2, failed: 1 });
    expect(await runAlerts()).toMatchObject({ hits: 1, failed: 0 });
  });

  test("reads the date in the zone that the user's device last reported", async () => {
    await addRule();
    await account.get('/me', undefined, { headers: { 'x-time-zone': 'America/Los_Angeles' } });
    await runAlerts();
    expect(await hits()).toMatchObject([{ date: '2027-01-05' }]);
  });

  test('skips a rule that is off or ends before the window, and ends one past its date', async () => {
    await addRule({ active: false });
    await addRule({ endsOn: '2027-01-07' });
    expect(await runAlerts()).toMatchObject({ rules: 1, hits: 0 });
    clock.advance(2 * DAY_MS);
    expect(await runAlerts()).toMatchObject({ rules: 1, hits: 0 });
    expect(await runAlerts()).toMatchObject({ rules: 0 });
  });

  test('announces again for a new goal, but not for a toggle, and leaves old hits as they were', async () => {
    const { id } = await addRule();
    await runAlerts();
    for (const active of [false, true]) await account.patch(`/alerts/${id}`, { active });
    expect(await runAlerts()).toMatchObject({ hits: 0 });

    await account.patch(`/alerts/${id}`, { goal: 'risk' });
    await runAlerts();
    expect((await hits()).map(({ title }) => title)).toEqual([
      'A window for a calculated risk',
      'A window for a major purchase',
    ]);
  });
});

describe('the inbox', () => {
  test('pages newest first, and counts what is unread', async () => {
    await addRule();
    for (let run = 0; run < 3; run++) {
      await runAlerts();
      clock.advance(5 * DAY_MS);
    }
    const first = await ok(account.get('/inbox?limit=2'));
    const marked = await account.patch(`/inbox/${first.hits[0].id}`, { read: true });
    const second = await ok(account.get(`/inbox?limit=2&cursor=${first.next}`));

    expect([...first.hits, ...second.hits].map(({ date }) => date)).toEqual([
      '2027-01-16',
      '2027-01-11',
      '2027-01-06',
    ]);
    expect(marked.body).toEqual({ ...first.hits[0], read: true });
    expect([first.unread, second.unread, second.next]).toEqual([3, 2, null]);
  });

  test("is worded in the user's present language, and is theirs alone", async () => {
    await addRule();
    await runAlerts();
    await account.patch('/me', { language: 'fr' });
    const [hit] = await hits();
    const stranger = await backend.signIn();

    expect(hit.text).toContain('10 janvier');
    expect((await stranger.patch(`/inbox/${hit.id}`, { read: true })).status).toBe(404);
    expect([(await stranger.get('/inbox')).body.hits, await hits()]).toEqual([[], [hit]]);
  });
});
