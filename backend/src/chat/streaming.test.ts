import { EventEmitter } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { startAsking } from '../../test/asking';
import { chatForFile } from '../../test/chat-suite';
import { apiClient } from '../../test/client';
import { gate } from '../../test/model-server';
import { buildApp } from '../app';

const chat = await chatForFile({ AI_TIMEOUT_MS: '4000' });
const { model, backend } = chat;
const answerIn = async (asked) => (await chat.messagesIn(asked))[1];

/** An answer that has shown its first piece, and whose model waits for `rest`. */
async function halfAnswered(start = chat.start, fields = {}) {
  const rest = gate();
  model.willReply({ pieces: ['Yes, go.', rest, ' Later words.'] });
  const asked = await start(fields);
  expect(await asked.next()).toEqual({ event: 'delta', data: { text: 'Yes, go.' } });
  return { ...asked, rest };
}

/** A second server that shares only the database. */
async function otherProcess() {
  const settings = { ...backend.context.settings, DATABASE_URL: 'shared' };
  const app = await buildApp({ ...backend.context, settings, events: new EventEmitter() });
  const client = apiClient(`${await app.listen({ port: 0, host: '127.0.0.1' })}/api`, chat.account.headers);
  onTestFinished(() => app.close());
  return { app, start: (fields) => startAsking(client, { profileId: chat.profileId, ...fields }) };
}

test('shows the first piece before the last is sent, with one request and one question used', async () => {
  const asked = await halfAnswered();
  asked.rest.open();
  const { text, done } = await asked.finish();

  expect(text).toBe('Yes, go. Later words.');
  expect(done).toMatchObject({ topic: 'career', source: 'model', remaining: 29, saved: true });
  expect(done.evidence.length).toBeGreaterThanOrEqual(2);
  expect(done.followUps.length).toBeGreaterThanOrEqual(1);
  expect(model.requests).toHaveLength(1);
  expect(await answerIn(asked)).toMatchObject({ text, status: 'done', evidence: done.evidence });
});

test('keeps text intact that arrives a byte at a time', async () => {
  model.willReply({ pieces: ['வணக்கம் 今日 🌙'], bytewise: true });
  expect((await chat.ask()).text).toBe('வணக்கம் 今日 🌙');
});

test('neither sends nor stores a false placement', async () => {
  model.willReply({ pieces: ['Yes. Sadly, ', 'Saturn is in ', 'Libra. Saturn is in Pisces.'] });
  const asked = await chat.ask();

  expect(asked.text).toBe('Yes. Saturn is in Pisces.');
  expect(JSON.stringify(asked.events)).not.toContain('Libra');
  expect((await answerIn(asked)).text).toBe(asked.text);
});

test.each([
  ['a 401', { status: 401 }, 'model_failed'],
  ['a 429', { status: 429 }, 'model_failed'],
  ['a 500', { status: 500 }, 'model_failed'],
  ['a cut socket', { pieces: ['Yes, ', 'go'], end: 'cut' }, 'model_failed'],
  ['an end with no reason', { pieces: ['Yes, '], end: 'close' }, 'model_failed'],
  ['a reply cut for length', { pieces: ['Yes, '], end: 'length' }, 'model_failed'],
  ['an endless reply', { pieces: ['Go on. '.repeat(1000)], end: 'hang' }, 'model_failed'],
  ['an empty reply', { pieces: [' \n'] }, 'empty_answer'],
  ['only false placements', { pieces: ['Saturn is in Libra.'] }, 'empty_answer'],
  ['a timeout', { pieces: ['Yes, '], end: 'hang' }, 'timeout'],
])('%s fails the answer, and Retry makes one whole answer to one question', async (_, reply, code) => {
  model.willReply(reply);
  const failed = await chat.ask();
  expect(failed.error).toBe(code);
  expect(model.requests).toHaveLength(1);
  expect(await answerIn(failed)).toMatchObject({ status: 'failed', text: '' });

  const retried = await chat.ask({ threadId: failed.threadId, id: failed.id });
  expect(retried.done.remaining).toBe(29);
  expect((await chat.messagesIn(failed)).map(({ text }) => text)).toEqual([
    'Should I accept the job offer?',
    'Yes, take the offer. Read it twice first.',
  ]);
  expect(backend.logLines.join()).not.toContain('job offer');
});

test('finishes after the client leaves, refuses the id meanwhile, and then replays it for free', async () => {
  const { threadId, id, leave, rest } = await halfAnswered();
  leave();
  expect((await chat.ask({ threadId, id })).refusal.code).toBe('answer_in_progress');
  rest.open();
  await expect.poll(async () => (await answerIn({ threadId })).status).toBe('done');

  expect(await chat.ask({ threadId, id })).toMatchObject({
    text: 'Yes, go. Later words.',
    done: { remaining: 29 },
  });
  expect(model.requests).toHaveLength(1);
});

test('hangs up on the model when the client leaves an unsaved answer', async () => {
  (await halfAnswered(chat.start, { save: false })).leave();
  expect(await model.requests[0].abandoned).toBe(true);
});

const ENDINGS = [
  ['the thread', ({ threadId }) => `/threads/${threadId}`],
  ['the history', () => '/threads'],
  ['the profile', ({ profileId }) => `/profiles/${profileId}`],
  ['the session', () => '/auth/session'],
  ['the account', () => '/me'],
].flatMap(([what, path]) => ['this', 'another'].map((where) => [what, where, path]));

test.each(ENDINGS)('deleting %s stops an answer in %s process', async (_, where, path) => {
  const { id: profileId } = await chat.account.addProfile({ name: 'Ravi', relation: 'friend' });
  const asked = await halfAnswered(where === 'this' ? chat.start : (await otherProcess()).start, {
    profileId,
  });
  await chat.account.delete(path({ ...asked, profileId }));

  expect(await asked.finish()).toMatchObject({ text: 'Yes, go.', error: 'cancelled' });
  expect(await model.requests[0].abandoned).toBe(true);
  expect(
    await backend.query(`select from messages where question_id = '${asked.id}' and text <> ''`),
  ).toEqual([]);
});

test('an answer whose process died shows as failed and is given back, while a live one goes on', async () => {
  const dead = await chat.ask();
  const live = await halfAnswered((await otherProcess()).start, { threadId: dead.threadId });
  await backend.query(
    `update messages set status = 'streaming', text = '', attempt = gen_random_uuid(), alive_until = now() - interval '1 s'
     where question_id = '${dead.id}'`,
  );

  expect((await chat.messagesIn(dead)).map(({ status }) => status)).toEqual([
    'done',
    'failed',
    'done',
    'streaming',
  ]);
  live.rest.open();
  expect((await live.finish()).done.saved).toBe(true);
  expect((await chat.ask()).done.remaining).toBe(28);
});

test('closing waits for an answer whose client has left', async () => {
  const { app, start } = await otherProcess();
  const asked = await halfAnswered(start);
  asked.leave();
  setTimeout(asked.rest.open, 300);
  await app.close();

  expect(await answerIn(asked)).toMatchObject({ status: 'done', text: 'Yes, go. Later words.' });
});
