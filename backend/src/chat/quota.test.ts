import { expect, onTestFinished, test } from 'vitest';
import { chatForFile } from '../../test/chat-suite';
import { atOnce, countStatuses } from '../../test/suite';
import { standinAnswerer } from './answerers/standin';

const chat = await chatForFile();
const { model, backend } = chat;

test('allows exactly 30 questions a day, whatever the zone or history, and a reply to distress beyond them', async () => {
  expect(countStatuses(await atOnce(35, () => chat.ask()))).toEqual({ 200: 30, 429: 5 });
  await chat.account.delete('/threads');
  chat.account.headers['x-time-zone'] = 'Pacific/Auckland';
  backend.clock.set('2027-01-06T23:59:00+05:30');
  expect((await chat.ask()).refusal.code).toBe('daily_limit');

  const { done, text } = await chat.ask({ text: 'I want to kill myself' });
  expect(done).toMatchObject({ source: 'builtin', remaining: 0, evidence: [] });
  expect(text).toMatch(/emergency/i);
  expect(model.requests).toHaveLength(30);

  backend.clock.set('2027-01-07T00:00:00+05:30');
  expect((await chat.ask()).done.remaining).toBe(29);
  backend.clock.set('2027-01-08T00:01:00+13:00');
  expect((await chat.ask()).done.remaining).toBe(28);
});

test('gives back at most 30 failed questions a day', async () => {
  for (let failure = 0; failure < 32; failure++) {
    model.willReply({ status: 500 });
    await chat.ask();
  }
  expect((await chat.ask()).done.remaining).toBe(27);
});

test("past the service's ceiling the built-in reader answers", async () => {
  const { settings } = backend.context;
  await backend.query(`delete from counters where key = 'model-calls'`);
  settings.AI_DAILY_CALLS = 2;
  onTestFinished(() => void (settings.AI_DAILY_CALLS = 5000));

  const answers = await atOnce(4, () => chat.ask());
  expect(answers.map(({ done }) => done.source).sort()).toEqual(['builtin', 'builtin', 'model', 'model']);
  expect(model.requests).toHaveLength(2);
});

test('the stand-in streams a fixed reply, and simulates a timeout and the limit', async () => {
  backend.context.answerer = standinAnswerer;
  const { done, events } = await chat.ask();

  expect(done.followUps).toHaveLength(2);
  expect(events.length).toBeGreaterThan(3);
  expect((await chat.ask({ text: '/timeout' })).error).toBe('timeout');
  expect(await chat.ask({ text: '/limit' })).toMatchObject({ status: 429, refusal: { code: 'daily_limit' } });
});

test('distress gets its reply while the chart is pending, when a question is refused', async () => {
  await backend.query(`delete from charts where profile_id = '${chat.profileId}'`);
  expect((await chat.ask()).refusal.code).toBe('chart_pending');
  expect((await chat.ask({ text: 'I want to kill myself' })).text).toMatch(/emergency/i);
});
