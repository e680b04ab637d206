import type { Page } from 'playwright-core';
import { beforeEach, expect, test } from 'vitest';
import { ok } from '../backend/test/harness';
import {
  answered,
  button,
  followUps,
  openTab,
  questions,
  readyForOffline,
  setHidden,
  setUpSite,
  threadRows,
  travelTo,
} from './support';

// 22:00 on Wednesday 10 March in India.
const now = '2027-03-10T16:30:00Z';
const site = setUpSite({ now });
beforeEach(() => site.backend.clock.set(now));

async function openOnce(options = {}) {
  const account = await site.newAccount();
  const page = await site.open({ account, now, ...options });
  await readyForOffline(page);
  return { account, page };
}

const silenceApi = (page: Page) => page.route('**/api/**', () => {});
const showsDay = (page: Page, day: string) => page.getByText(new RegExp(day, 'i')).waitFor();

test('the next morning opens on its own outlook while no request is answered', async () => {
  const { account, page } = await openOnce();
  const tomorrow = await ok(account.get(`/profiles/${account.self.id}/outlook?date=2027-03-11`));
  await silenceApi(page);
  await page.clock.setSystemTime(new Date('2027-03-11T02:00:00Z'));
  await page.addInitScript(() =>
    new MutationObserver(() => {
      if (document.querySelector('[role=progressbar]')) throw new Error('A spinner was shown');
    }).observe(document, { childList: true, subtree: true }),
  );
  await page.reload();

  await showsDay(page, 'Thursday,? 11 March');
  expect(await page.getByTestId('headline').innerText()).toBe(tomorrow.headline);
  expect(await page.getByTestId(/^sphere-/).count()).toBe(8);
  expect(await page.getByText('Showing the outlook from').count()).toBe(0);
});

test('Today turns at midnight, and on return from the background', async () => {
  const { page } = await openOnce();
  await showsDay(page, 'Wednesday,? 10 March');
  await page.route('**/api/**', (route) => route.abort());
  await page.clock.fastForward('02:00:30');
  await showsDay(page, 'Thursday,? 11 March');

  await setHidden(page, true);
  await page.clock.setSystemTime(new Date('2027-03-13T03:00:00Z'));
  await setHidden(page, false);
  await showsDay(page, 'Saturday,? 13 March');
});

test('after a change of zone Today is the day there, read for that zone', async () => {
  const page = await site.open({ account: await site.newAccount(), now, timezoneId: undefined });
  await travelTo(page, 'Europe/London');
  await page.reload();
  await showsDay(page, 'Wednesday,? 10 March');

  const asked = page.waitForRequest(
    (request) =>
      request.url().endsWith('date=2027-03-11') && request.headers()['x-time-zone'] === 'Pacific/Auckland',
  );
  await setHidden(page, true);
  await travelTo(page, 'Pacific/Auckland');
  await setHidden(page, false);
  await showsDay(page, 'Thursday,? 11 March');
  expect((await (await asked).response()).status()).toBe(200);
});

test('damaged storage is fetched again', async () => {
  const { page } = await openOnce();
  const headline = await page.getByTestId('headline').innerText();
  await page.addInitScript(() => {
    const damage = ['{"version":1,"data":{"outlook":7}}', '{"vers', 'null'];
    const keys = Object.keys(localStorage).filter((key) => key.startsWith('astro:'));
    keys.forEach((key, index) => localStorage.setItem(key, damage[index % damage.length]));
  });
  await page.reload();
  expect(await page.getByTestId('headline').innerText()).toBe(headline);
});

test('a question on your mind opens answered offline, and online becomes one thread that goes on', async () => {
  const { account, page } = await openOnce();
  const threads = async () => (await ok(account.get('/threads'))).threads;
  const mind = page.getByTestId('mind-question').first();

  await page.context().setOffline(true);
  await mind.click();
  await answered(page);
  const question = await questions(page).innerText();
  await button(page, 'Back').click();
  expect(await threads()).toEqual([]);

  await page.context().setOffline(false);
  await mind.click();
  await followUps(page).first().click();
  await answered(page, 2);
  expect(await questions(page).first().innerText()).toBe(question);
  await button(page, 'Back').click();
  await mind.click();
  await answered(page, 2);
  await button(page, 'Back').click();

  await openTab(page, 'Ask');
  await threadRows(page).waitFor();
  expect(await threads()).toHaveLength(1);
});

test('a session ended elsewhere returns to Sign-in and clears the phone', async () => {
  const { account, page } = await openOnce();
  await ok(account.delete('/auth/session'));
  await page.reload();
  await button(page, 'Send code').waitFor();
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
});
