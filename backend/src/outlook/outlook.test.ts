import { outlookSchema, PLANETS, SPHERES } from '@astro/contract';
import { composeOutlook } from '@astro/readings';
import { beforeEach, expect, test, vi } from 'vitest';
import { ok } from '../../test/harness';
import { atOnce, backendForFile, countStatuses } from '../../test/suite';

vi.mock('@astro/readings', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, composeOutlook: vi.fn(original.composeOutlook) };
});

const backend = await backendForFile({ now: '2027-01-06T09:00:00Z' });
const inZone = (zone) => ({ headers: { 'x-time-zone': zone } });

let account, profile;
const get = (query = '', init) => account.get(`/profiles/${profile.id}/outlook${query}`, undefined, init);
const read = (...parameters) => ok(get(...parameters));
const storedRows = () =>
  backend.query(
    `select (outlook->>'revision')::int as revision from outlooks where profile_id = '${profile.id}'`,
  );

beforeEach(async () => {
  account = await backend.signIn();
  profile = await account.addProfile();
  composeOutlook.mockClear();
});

test('has all that Today shows, exactly in the shape of the contract', async () => {
  const outlook = await read();

  expect(outlookSchema.parse(outlook)).toEqual(outlook);
  expect(outlook).toMatchObject({
    profileId: profile.id,
    revision: profile.revision,
    date: '2027-01-06',
    language: 'en',
  });
  expect(outlook.spheres.map(({ key }) => key)).toEqual(SPHERES);
  expect(outlook.transits.map(({ planet }) => planet)).toEqual(PLANETS);
  expect(new Set(outlook.mindAnswers.map(({ threadId }) => threadId)).size).toBe(4);
});

test('is made once, and stored once under parallel requests', async () => {
  const [first] = await atOnce(5, () => read());
  composeOutlook.mockClear();

  expect(await read()).toEqual(first);
  expect(composeOutlook).not.toHaveBeenCalled();
  expect(await storedRows()).toHaveLength(1);
});

test("is for today in the device's zone, or one of the next six days", async () => {
  expect((await read('', inZone('Pacific/Honolulu'))).date).toBe('2027-01-05');
  expect((await read('?date=2027-01-12')).date).toBe('2027-01-12');
  for (const [date, fault] of [
    ['2027-01-05', 'in_past'],
    ['2027-01-13', 'in_future'],
    ['2027-02-30', 'invalid'],
  ]) {
    expect((await get(`?date=${date}`)).body.error.fields).toEqual({ date: fault });
  }
});

test('is made again after a change of language or zone', async () => {
  await read();
  await account.patch('/me', { language: 'de' });
  expect((await read()).language).toBe('de');
  await read('', inZone('Europe/Berlin'));

  expect(composeOutlook.mock.calls.map(([{ language, forecast }]) => [language, forecast.zone])).toEqual([
    ['en', 'Asia/Kolkata'],
    ['de', 'Asia/Kolkata'],
    ['de', 'Europe/Berlin'],
  ]);
  expect(await storedRows()).toHaveLength(1);
});

test('is discarded when the birth is edited', async () => {
  const before = await read();
  await account.patch(`/profiles/${profile.id}`, { birthDate: '1975-11-02' });
  expect(await storedRows()).toEqual([]);

  const after = await read();
  expect(after.revision).toBe(before.revision + 1);
  expect(after.theme).not.toEqual(before.theme);
});

test('never stays from before an edit that it raced', async () => {
  for (let year = 1970; year < 1980; year++) {
    const [edit, ...reads] = await Promise.all([
      account.patch(`/profiles/${profile.id}`, { birthDate: `${year}-01-01` }),
      get('?date=2027-01-07'),
      get('?date=2027-01-08'),
    ]);
    expect(countStatuses(reads)).toEqual({ 200: 2 });
    expect((await storedRows()).filter(({ revision }) => revision !== edit.body.revision)).toEqual([]);
  }
});

test('names the same threads when it is made again, and others for a twin', async () => {
  const threadsOf = ({ mindAnswers }) => mindAnswers.map(({ threadId }) => threadId);
  const first = threadsOf(await read());
  await backend.query('delete from outlooks');
  expect(threadsOf(await read())).toEqual(first);

  account = await backend.signIn();
  profile = await account.addProfile();
  expect(threadsOf(await read()).filter((id) => first.includes(id))).toEqual([]);
});

test('shows the sign that a planet is in right now', async () => {
  // Makara Sankranti 2027: the Sun enters Capricorn on the evening of 14 January in India.
  const sunAt = async (instant) => {
    backend.clock.set(instant);
    return (await read()).transits[0].sign;
  };
  expect(await sunAt('2027-01-14T09:00:00+05:30')).toBe('sagittarius');
  expect(await sunAt('2027-01-14T23:30:00+05:30')).toBe('capricorn');
  expect(composeOutlook).toHaveBeenCalledOnce();
});
