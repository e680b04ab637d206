import AsyncStorage from '@react-native-async-storage/async-storage';
import { idSchema } from '@astro/contract';
import { newId } from '@/services/device';
import { answerStream, backend, refusal } from '@/test/backend';
import { sample } from '@/test/sample';
import { launch, onSampleMorning, settle, stored } from '@/test/store';
import { signedOut } from '../actions';
import { threadsApi } from '../api/threads';
import { refreshAccount } from '../sync';
import { ask, retry } from './ask';
import { openConversation } from './open';
import { selectDraftKey, selectMessages } from './selectors';

onSampleMorning();

const ASK = 'POST /threads/:id/messages';

async function openChat(threadId = newId()) {
  const app = await launch();
  backend.withholdThreads();
  let stream: ReturnType<typeof answerStream>;
  backend.on(ASK, (call) => (stream = answerStream(call)).reply);
  app.dispatch(openConversation(threadId, { fresh: true }));
  const messages = () => selectMessages(app.getState(), threadId);
  const start = async (thunk) => (app.dispatch(thunk), await settle(), stream);
  return {
    ...app,
    threadId,
    shown: () => messages().map(({ status, text }) => `${status}: ${text}`),
    ask: (text = 'Should I move?') => start(ask(threadId, text)),
    retry: () => start(retry(messages().at(-1))),
  };
}

test('ids are UUIDs that the backend accepts', () => {
  const ids = Array.from({ length: 200 }, newId);
  expect(new Set(ids.map((id) => idSchema.parse(id))).size).toBe(200);
});

test('text that arrives a byte at a time is intact, and a retraction takes its tail off', async () => {
  const chat = await openChat();
  const stream = await chat.ask();
  for (const byte of stream.encode('delta', { text: 'வணக்கம் 今日 🌙. Your ' }))
    stream.push(Uint8Array.of(byte));
  stream.send('retract', { text: ' Your ' });
  stream.send('news', { of: 'a later backend' });
  await settle();
  expect(chat.shown()).toEqual(['done: Should I move?', 'streaming: வணக்கம் 今日 🌙.']);
});

test('nothing is written while an answer streams, and all of it once it is whole', async () => {
  const chat = await openChat();
  jest.mocked(AsyncStorage.multiSet).mockClear();
  const stream = await chat.ask();
  stream.send('delta', { text: 'Wait for March.' });
  await settle();
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  stream.done();
  await settle(10_000);
  expect((await stored())[`astro:thread:${chat.threadId}`]).toContain('Wait for March.');
  expect(backend.callsTo(ASK)).toHaveLength(1);
});

test.each([
  ['a cut', (stream) => stream.cut()],
  ['an error event', (stream) => stream.send('error', { code: 'model_failed' })],
  ['silence', () => settle(33_000)],
])('%s fails the answer, and Retry sends the same id', async (_fault, spoil) => {
  const chat = await openChat();
  const first = await chat.ask();
  first.send('delta', { text: 'Half' });
  await spoil(first);
  await settle();
  expect(chat.shown()).toEqual(['done: Should I move?', 'failed: ']);

  const second = await chat.retry();
  second.send('delta', { text: 'Whole' });
  second.done();
  await settle();
  expect(chat.shown()).toEqual(['done: Should I move?', 'done: Whole']);
  const [one, other] = backend.callsTo(ASK);
  expect(other.body.id).toBe(one.body.id);
});

test('a second tap while an answer is on its way asks nothing', async () => {
  const chat = await openChat();
  await Promise.all([chat.ask(), chat.ask()]);
  expect(backend.callsTo(ASK)).toHaveLength(1);
});

test.each(['daily_limit', 'rate_limited'] as const)(
  '%s puts the question back in the composer',
  async (code) => {
    const chat = await openChat();
    backend.on(ASK, () => refusal(code));
    await chat.ask();
    const state = chat.getState();
    expect(chat.shown()).toEqual([]);
    expect(state.conversations.byId[chat.threadId].refusal).toBe(code);
    expect(state.conversations.drafts[selectDraftKey(state, chat.threadId)]).toBe('Should I move?');
  },
);

test.each([
  ['deleting the thread', (chat) => threadsApi.endpoints.deleteThread.initiate(chat.threadId)],
  ['signing out', () => signedOut()],
])('%s closes the stream, and no later text is kept', async (_how, action) => {
  const chat = await openChat();
  const stream = await chat.ask();
  await chat.dispatch(action(chat));
  stream.send('delta', { text: 'Too late' });
  stream.done();
  await settle();
  expect(backend.callsTo(ASK)[0].signal.aborted).toBe(true);
  expect(JSON.stringify([chat.getState(), await stored()])).not.toMatch(/Too late|Should I move/);
});

test('an unsaved thread sends its own last 10 messages, stays unsaved and never reaches storage', async () => {
  backend.user = { ...sample.user, saveChats: false };
  const chat = await openChat();
  for (let turn = 1; turn <= 7; turn++) {
    const stream = await chat.ask(`Secret ${turn}`);
    stream.send('delta', { text: `Reply ${turn}` });
    stream.done({ saved: false });
    backend.user = sample.user;
    await chat.dispatch(refreshAccount());
    await settle();
  }
  const { save, history } = backend.callsTo(ASK).at(-1).body;
  expect(save).toBe(false);
  expect(history).toHaveLength(10);
  expect([history[0], history[9]]).toEqual([
    { role: 'user', text: 'Secret 2' },
    { role: 'assistant', text: 'Reply 6' },
  ]);
  expect(JSON.stringify(jest.mocked(AsyncStorage.multiSet).mock.calls)).not.toMatch(/Secret|Reply \d/);
});

test('a follow-up to a prepared answer makes that a thread first', async () => {
  const [{ threadId, text }] = sample.outlook.mindAnswers;
  const chat = await openChat(threadId);
  expect(chat.shown()).toEqual([`done: ${sample.outlook.mindQuestions[0]}`, `done: ${text}`]);
  backend.on('PUT /threads/:id', () => ({ ...sample.thread, id: threadId }));
  await chat.ask();
  const writes = backend.calls.filter(({ route }) => !route.startsWith('GET'));
  expect(writes.map(({ route }) => route)).toEqual(['PUT /threads/:id', ASK]);
});
