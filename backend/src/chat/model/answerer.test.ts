import { countTokens } from 'gpt-tokenizer/encoding/cl100k_base';
import { expect, test } from 'vitest';
import { chatForFile } from '../../../test/chat-suite';
import { ok } from '../../../test/harness';

const chat = await chatForFile({ AI_API_KEY: 'test-key' });
const { model } = chat;
const sent = (request = 0) => model.requests[request].body.messages;
const add = (name, relation, fields) => chat.account.addProfile({ name, relation, ...fields });

test('a brief on four partners is under 3,000 tokens, and names go out as labels and come back', async () => {
  const partnerIds = [];
  for (const [at, name] of ['Rahul Verma', 'Amit', 'Leo', 'Zoë'].entries()) {
    partnerIds.push((await add(name, 'partner', { birthDate: `198${at}-0${at + 2}-11`, place: 'Pune' })).id);
  }
  const match = await ok(chat.account.post('/matches', { baseProfileId: chat.profileId, partnerIds }));
  model.willReply({ pieces: [...'[P2] suits you more than P3 or [P4].\n[[FOLLOW-UPS]]\n- And [P5]?'] });
  const { text, done } = await chat.ask({
    matchId: match.id,
    text: `Is rahul better than Amit? I am ${chat.account.email}`,
  });

  expect(text).toContain('Rahul Verma suits you more than Amit or Leo.');
  expect(done.followUps).toEqual(['And Zoë?']);
  expect(sent()[1].content).toBe('Is [P2] better than [P3]? I am [e-mail]');
  expect(JSON.stringify(sent())).not.toMatch(/Asha|Rahul|Amit|Zoë|Chennai|Pune|example\.org|1990/);
  expect(sent()[0].content).toContain(`[P5]: ${match.results[3].score}/100`);
  expect(countTokens(sent()[0].content)).toBeLessThan(3000);
  expect(model.requests[0].headers.authorization).toBe('Bearer test-key');
});

test.each([
  'Go on.\n\n[[FOLLOW-UPS]]\nWhen?\nShould I accept the job offer?\nWhy?',
  'Go on. [[FOLLOW-UPS]] When? Why?',
  'Go on.\n\n**Follow-up questions:**\n1. When?\n2. "Why?"',
  '<think>Saturn is in Libra.</think>\n\nGo on.\n### FOLLOW_UPS\n- When?\n- Why?',
])('shows no marker or reasoning of %j', async (reply) => {
  model.willReply({ pieces: [...reply] });
  const { events, done } = await chat.ask();

  expect(events.flatMap(({ data }) => data.text ?? []).join('')).toBe('Go on.');
  expect(done.followUps).toEqual(['When?', 'Why?']);
});

test("adds the lines on health and an unknown time, and offers the mother's own profile", async () => {
  await chat.account.patch(`/profiles/${chat.profileId}`, { timeUnknown: true, birthTime: null });
  await add('Mohan', 'parent', { gender: 'male' });
  const mother = await add('Lata', 'parent', { gender: 'female' });
  const { text, done } = await chat.ask({ text: "How is my mother's health?" });

  expect(text).toMatch(/birth time/i);
  expect(text).toMatch(/doctor|professional/i);
  expect(done.askOnProfileId).toBe(mother.id);
  expect((await chat.ask({ text: 'How is Lata today?' })).done.askOnProfileId).toBe(mother.id);
});

test('the tool reads another day', async () => {
  model.willReply({ toolCall: { date: '2027-07-01' } }, { pieces: ['On 1 July Saturn is in Aries.'] });

  expect((await chat.ask()).text).toBe('On 1 July Saturn is in Aries.');
  expect(sent(1).at(-1).content).toMatch(/Thursday 2027-07-01[^]*Saturn: Aries/);
});

test('an endpoint that refuses tools still answers, is not offered them again, and is given the day', async () => {
  model.willReply({ status: 400, error: 'This model does not support tools' });

  expect((await chat.ask({ text: 'Is 14 March good for signing?' })).done.source).toBe('model');
  expect(sent(1)[0].content).toContain('Transits on Sunday 2027-03-14');
  await chat.ask();
  expect(model.requests.map(({ body }) => 'tools' in body)).toEqual([true, false, false]);
});
