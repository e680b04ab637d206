import { DAY_MS } from '@astro/contract';
import { beforeEach, expect, test } from 'vitest';
import { ok } from '../../test/harness';
import { atOnce, backendForFile, countStatuses } from '../../test/suite';

const backend = await backendForFile({ now: '2027-01-06T05:00:00Z' });

let account, input;
beforeEach(async () => {
  account = await backend.signIn();
  input = { profileId: (await account.addProfile()).id, goal: 'purchase', channels: ['inbox'] };
});
const listed = async () => (await account.get('/alerts')).body.alerts;

test('a rule is created, edited and deleted', async () => {
  const created = await account.post('/alerts', {
    ...input,
    channels: ['email', 'email'],
    customText: 'unused',
  });
  const { id } = created.body;
  const rule = { ...input, id, userId: account.user.id, channels: ['email'], active: true };
  const empty = { customText: null, topic: null, endsOn: null, lastFiredOn: null };
  expect([created.status, created.body]).toEqual([201, { ...rule, ...empty }]);

  await account.patch(`/alerts/${id}`, { endsOn: '2027-03-01' });
  await account.patch(`/alerts/${id}`, { active: false });
  expect(await listed()).toEqual([{ ...rule, ...empty, active: false, endsOn: '2027-03-01' }]);

  expect((await account.delete(`/alerts/${id}`)).status).toBe(204);
  expect(await listed()).toEqual([]);
});

test('custom text is matched to a sphere, which the editor can ask for', async () => {
  const { id, topic } = await ok(
    account.post('/alerts', { ...input, goal: 'custom', customText: 'Ask for a promotion' }),
  );

  expect(topic).toBe('career');
  expect((await account.patch(`/alerts/${id}`, { customText: 'My exam' })).body.topic).toBe('education');
  expect((await account.post('/alerts/topic', { customText: 'My exam' })).body).toEqual({
    topic: 'education',
  });
});

test.each([
  [{ goal: 'custom' }, { customText: 'required' }],
  [{ goal: 'custom', customText: 'x'.repeat(141) }, { customText: 'too_long' }],
  [{ channels: [] }, { channels: 'required' }],
  [{ channels: ['pigeon'] }, { channels: 'invalid' }],
  [{ endsOn: '2027-01-05' }, { endsOn: 'in_past' }],
  [{ endsOn: '0000-01-01', active: false }, { endsOn: 'too_early' }],
])('%j is refused', async (fields, faults) => {
  const { status, body } = await account.post('/alerts', { ...input, ...fields });
  expect([status, body.error.fields]).toEqual([400, faults]);
});

test('an account has at most 50 rules, under parallel requests', async () => {
  expect(countStatuses(await atOnce(55, () => account.post('/alerts', input)))).toEqual({ 201: 50, 409: 5 });
});

test('a rule past its end is inactive, and needs a new end to be turned on', async () => {
  const { id } = await ok(account.post('/alerts', { ...input, endsOn: '2027-01-06' }));
  expect(await listed()).toMatchObject([{ active: true }]);
  backend.clock.advance(DAY_MS);

  expect(await listed()).toMatchObject([{ active: false }]);
  expect((await account.patch(`/alerts/${id}`, { active: true })).body.error.fields).toEqual({
    endsOn: 'in_past',
  });
  expect((await account.patch(`/alerts/${id}`, { active: true, endsOn: null })).body.active).toBe(true);
});

test("another account's rule or profile is not found, in a body too", async () => {
  const rule = await ok(account.post('/alerts', input));
  const stranger = await backend.signIn();
  const own = await ok(stranger.post('/alerts', { ...input, profileId: (await stranger.addProfile()).id }));

  const answers = [
    await stranger.post('/alerts', input),
    await stranger.patch(`/alerts/${own.id}`, { profileId: input.profileId }),
    await stranger.patch(`/alerts/${rule.id}`, { active: false }),
    await stranger.delete(`/alerts/${rule.id}`),
  ];
  expect(countStatuses(answers)).toEqual({ 404: 4 });
  expect(await listed()).toEqual([rule]);
});
