import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { chatForFile } from '../../test/chat-suite';
import { ok } from '../../test/harness';

const chat = await chatForFile();
const { model, backend } = chat;
const get = (path) => ok(chat.account.get(path));
const sentTexts = () =>
  model.requests
    .at(-1)
    .body.messages.slice(1)
    .map(({ content }) => content);

test('lists threads newest first and messages from the newest page, and sends the last ten', async () => {
  const { threadId } = await chat.ask({ text: 'First\nquestion' });
  backend.clock.advance(1000);
  await chat.ask({ text: 'Other' });
  backend.clock.advance(1000);
  for (let turn = 1; turn <= 6; turn++) await chat.ask({ threadId, text: `Question ${turn}` });

  expect(sentTexts()).toHaveLength(11);
  expect(sentTexts()[0]).toBe('Question 1');
  const first = await get(`/threads?profileId=${chat.profileId}&limit=1`);
  expect(first.threads).toMatchObject([{ id: threadId, title: 'First question' }]);
  expect(await get(`/threads?limit=1&cursor=${first.next}`)).toMatchObject({
    threads: [{ title: 'Other' }],
    next: null,
  });
  const newest = await get(`/threads/${threadId}/messages?limit=2`);
  expect(newest.messages[0].text).toBe('Question 6');
  expect((await get(`/threads/${threadId}/messages?cursor=${newest.next}`)).messages).toHaveLength(12);
});

test.each([
  ['the setting', false, undefined],
  ['the request', true, false],
])('with saving off in %s, stores only the count and reads the given history', async (_, saveChats, save) => {
  const earlier = await chat.ask();
  await chat.account.patch('/me', { saveChats });
  const history = [
    { role: 'user', text: 'Secret one' },
    { role: 'assistant', text: 'Secret two' },
  ];
  const asked = await chat.ask({ text: 'Secret three', save, history });
  expect(sentTexts()).toEqual(['Secret one', 'Secret two', 'Secret three']);
  await chat.ask({ threadId: earlier.threadId, text: 'Secret four', save });

  expect(asked.done).toMatchObject({ saved: false, remaining: 28 });
  expect([
    ...(await backend.tablesHolding('Secret')),
    ...(await backend.tablesHolding(asked.threadId)),
  ]).toEqual([]);
  expect(backend.logLines.join()).not.toContain('Secret');
  expect(await chat.messagesIn(earlier)).toHaveLength(2);
});

test('saves a prepared answer once, free of the limit', async () => {
  const { date, mindQuestions, mindAnswers } = await get(`/profiles/${chat.profileId}/outlook`);
  const save = (id) => chat.account.put(`/threads/${id}`, { profileId: chat.profileId, date });
  await Promise.all([ok(save(mindAnswers[0].threadId)), ok(save(mindAnswers[0].threadId))]);

  expect((await chat.messagesIn(mindAnswers[0])).map(({ text }) => text)).toEqual([
    mindQuestions[0],
    mindAnswers[0].text,
  ]);
  expect((await save(randomUUID())).status).toBe(404);
  expect((await chat.ask()).done.remaining).toBe(29);
});

test("another account's ids are 404, in the path or the body", async () => {
  const { account: owner, profileId } = chat;
  const { threadId, id } = await chat.ask();
  const partner = await owner.addProfile({ name: 'Ravi', relation: 'partner' });
  const match = await ok(owner.post('/matches', { baseProfileId: profileId, partnerIds: [partner.id] }));
  chat.account = await backend.signIn();
  chat.profileId = (await chat.account.addProfile()).id;

  const refused = await Promise.all([
    ...[{ threadId }, { threadId, save: false }, { id }, { profileId }, { matchId: match.id }].map(chat.ask),
    chat.account.get(`/threads/${threadId}/messages`),
    chat.account.get(`/threads?profileId=${profileId}`),
    chat.account.put(`/threads/${threadId}`, { profileId: chat.profileId, date: '2027-01-06' }),
    chat.account.delete(`/threads/${threadId}`),
  ]);
  expect(refused.map(({ status }) => status)).toEqual(refused.map(() => 404));
  expect((await ok(owner.get(`/threads/${threadId}/messages`))).messages).toHaveLength(2);
});

test("a question about a match may name a partner, and is kept with the match's base", async () => {
  const partner = await chat.account.addProfile({ name: 'Ravi', relation: 'partner' });
  const match = await chat.account.post('/matches', {
    baseProfileId: chat.profileId,
    partnerIds: [partner.id],
  });
  await chat.ask({ profileId: partner.id, matchId: match.body.id });
  const { threads } = (await chat.account.get('/threads')).body;
  expect(threads).toMatchObject([{ profileId: chat.profileId, matchId: match.body.id }]);
});
