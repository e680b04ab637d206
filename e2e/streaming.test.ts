import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { ok } from '../backend/test/harness';
import { gate, startModelServer } from '../backend/test/model-server';
import {
  answered,
  answers,
  button,
  composer,
  followUps,
  questions,
  sendQuestion,
  setHidden,
  setUpSite,
  storedOn,
} from './support';

const model = await startModelServer();
const site = setUpSite({ env: model.env });
beforeEach(() => model.reset());
afterAll(() => model.stop());

/** A chat that already holds this many questions with their answers. */
async function openChat(exchanges = 0) {
  const account = await site.newAccount();
  const messages = `/threads/${randomUUID()}/messages`;
  for (let turn = 1; turn <= exchanges; turn++) {
    await ok(
      account.post(messages, { id: randomUUID(), profileId: account.self.id, text: `Question ${turn}?` }),
    );
  }
  const page = await site.open({ account, path: `/chat/${messages.split('/')[2]}` });
  await (exchanges ? answered(page) : page.getByText('What is on your mind?').waitFor());
  return { account, page, stored: async () => (await ok(account.get(messages))).messages };
}

const shows = (page: Page, text: string) => answers(page).getByText(text).waitFor();
const list = (page: Page) => page.getByTestId('messages');
const scroll = (page: Page) =>
  list(page).evaluate(({ scrollTop, scrollHeight, clientHeight }) => ({
    top: scrollTop,
    fromEnd: scrollHeight - clientHeight - scrollTop,
  }));
const lines = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, line) => `Line ${from + line}.\n\n`);

test('the first piece shows before the last is sent, and one question is one request', async () => {
  const { page } = await openChat();
  const asks = [];
  page.on('request', (request) => request.method() === 'POST' && asks.push(request));
  const rest = gate();
  model.willReply({ pieces: ['Take ', 'your time. ', rest, 'Then ', 'decide.'] });
  await sendQuestion(page, 'Should I move?');
  await shows(page, 'Take your time.');
  rest.open();
  await answered(page);
  expect(await answers(page).innerText()).toBe('Take your time. Then decide.');
  await page.getByText('AI', { exact: true }).waitFor();
  await page.waitForTimeout(3_500);
  expect([asks.length, model.requests.length]).toEqual([1, 1]);
});

test('other scripts sent a byte at a time are intact, and markup is inert', async () => {
  const { page } = await openChat();
  const fetched = [];
  page.on('request', (request) => request.url().includes('planted') && fetched.push(request));
  const markup = `<img src="/planted.png"> [link](/planted) ![image](${site.backend.url}/planted.png)`;
  model.willReply({ pieces: ['வணக்கம் 今日 🌙\n\n', markup], bytewise: true });
  await sendQuestion(page, 'Hello?');
  await answered(page);
  expect(await answers(page).innerText()).toContain('வணக்கம் 今日 🌙');
  expect(await answers(page).locator('a, img, [role=link]').count()).toBe(0);
  expect(fetched).toEqual([]);
});

test('Retry after a cut gives one question and one whole answer, and keeps the next draft', async () => {
  const { page, stored } = await openChat();
  const cut = gate();
  model.willReply({ pieces: ['One ', 'two ', cut], end: 'cut' }, { pieces: ['One two three.'] });
  await sendQuestion(page, 'Should I move?');
  await shows(page, 'One two');
  await composer(page).fill('And then');
  cut.open();
  await page.getByText("Couldn't get an answer").waitFor();
  await button(page, 'Retry').click();
  await answered(page);
  expect(await questions(page).allInnerTexts()).toEqual(['Should I move?']);
  expect(await answers(page).allInnerTexts()).toEqual(['One two three.']);
  expect(await composer(page).inputValue()).toBe('And then');
  expect(await stored()).toHaveLength(2);
});

test.each([
  ['a reload', (page: Page) => page.reload()],
  [
    'a spell in the background that breaks the connection',
    async (page: Page) => {
      await setHidden(page, true);
      site.backend.app.server.closeAllConnections();
      await setHidden(page, false);
    },
  ],
])('an answer is there whole after %s', async (_leaving, leave) => {
  const { page } = await openChat();
  const rest = gate();
  model.willReply({ pieces: ['Begin. ', rest, 'End.'] });
  await sendQuestion(page, 'Should I move?');
  await shows(page, 'Begin.');
  await leave(page);
  await questions(page).waitFor();
  rest.open();
  await answered(page);
  expect(await answers(page).allInnerTexts()).toEqual(['Begin. End.']);
  expect(model.requests).toHaveLength(1);
});

test('deleting a thread during its answer stops it, and nothing is kept', async () => {
  const { page } = await openChat();
  model.willReply({ pieces: ['Zeppelins. '], end: 'hang' });
  await page.goto('/ask');
  await button(page, 'New question').click();
  await sendQuestion(page, 'Should I fly?');
  await shows(page, 'Zeppelins.');
  await button(page, 'Back').click();
  await button(page, 'Delete conversation: Should I fly?').press('Enter');
  await button(page.getByRole('dialog'), 'Delete').click();
  await page.getByText('No questions yet').waitFor();
  expect(await model.requests[0].abandoned).toBe(true);
  expect(JSON.stringify(await storedOn(page))).not.toMatch(/Zeppelins|Should I fly/);
  expect(await site.backend.tablesHolding('Should I fly')).toEqual([]);
});

test('the list follows a long answer only while the reader is at the bottom', async () => {
  const { page } = await openChat(10);
  await expect.poll(async () => (await scroll(page)).fromEnd).toBeLessThan(5);
  const rest = gate();
  model.willReply({ pieces: [...lines(1, 30), rest, ...lines(31, 60)], everyMs: 10 });
  await sendQuestion(page, 'Tell me everything?');
  await shows(page, 'Line 30.');
  await expect.poll(async () => (await scroll(page)).fromEnd).toBeLessThan(5);

  await list(page).hover();
  await page.mouse.wheel(0, -400);
  await button(page, 'Go to the latest message').waitFor();
  await page.waitForTimeout(300);
  const place = () => answers(page).getByText('Line 10.').boundingBox();
  const before = await place();
  rest.open();
  await answers(page).getByText('Line 60.').waitFor();
  await page.locator('[aria-busy="true"]').waitFor({ state: 'detached' });
  expect(await place()).toEqual(before);

  await button(page, 'Go to the latest message').click();
  await expect.poll(async () => (await scroll(page)).fromEnd).toBeLessThan(5);
  const chip = await followUps(page).last().boundingBox();
  expect(chip.y + chip.height).toBeLessThan((await composer(page).boundingBox()).y);
});

test('finished answers are left alone while 200 pieces arrive', async () => {
  const { page } = await openChat(3);
  const start = gate();
  model.willReply({ pieces: ['Go ', start, ...Array(200).fill('a ')], everyMs: 2 });
  await sendQuestion(page, 'More?');
  await shows(page, 'Go');
  const changes = await page.evaluateHandle(() => {
    const records = [];
    const observer = new MutationObserver((more) => records.push(...more));
    const finished = document.querySelectorAll('[data-testid=answer][aria-busy=false]');
    for (const answer of finished) {
      observer.observe(answer, { subtree: true, childList: true, characterData: true, attributes: true });
    }
    return { records, finished };
  });
  start.open();
  await page.locator('[aria-busy="true"]').waitFor({ state: 'detached' });
  const { seen, attached } = await changes.evaluate(({ records, finished }) => ({
    seen: records.length,
    attached: [...finished].map(({ isConnected }) => isConnected),
  }));
  expect(seen).toBe(0);
  expect(new Set(attached)).toEqual(new Set([true]));
});

test('older messages load on the way up', async () => {
  const { page } = await openChat(28);
  await list(page).hover();
  const first = questions(page).getByText('Question 1?', { exact: true });
  expect(await first.count()).toBe(0);
  await expect
    .poll(async () => (await page.mouse.wheel(0, -900), first.count()), { timeout: 30_000, interval: 100 })
    .toBe(1);
});

test('Enter sends, but not with Shift or while an input method is composing', async () => {
  const { page } = await openChat();
  await composer(page).fill('今日');
  await composer(page).dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await composer(page).press('Shift+Enter');
  await composer(page).pressSequentially('ok?');
  expect(await questions(page).count()).toBe(0);
  await composer(page).press('Enter');
  await answered(page);
  expect(await questions(page).innerText()).toBe('今日\nok?');
  expect(await composer(page).inputValue()).toBe('');
});
