import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { ok } from '../../test/harness';
import { atOnce, backendForFile, countStatuses } from '../../test/suite';

// Already 7 January in India.
const backend = await backendForFile({ now: '2027-01-06T20:00:00Z' });
const codeOf = ({ status, body }) => [status, body.error?.code];

describe('creating', () => {
  test('takes the coordinates and zone from the list, never from the client', async () => {
    const account = await backend.signIn();
    const input = await account.profileInput({
      name: '  Zoe\u0308\u0000 ',
      birthTime: '６:４５',
      lat: 0,
      tz: 'UTC',
    });
    const { status, body } = await account.post('/profiles', input);

    expect(status).toBe(201);
    expect(body).toMatchObject({
      name: 'Zoë',
      birthTime: '06:45',
      placeName: expect.stringMatching(/^Chennai.*India$/),
      lat: expect.closeTo(13.08, 1),
      lon: expect.closeTo(80.27, 1),
      tz: 'Asia/Kolkata',
      utcOffsetSeconds: 19_800,
      gender: null,
      status: 'ready',
    });
    expect((await account.get('/profiles')).body).toEqual({ profiles: [body] });
  });

  test('names each field that is wrong', async () => {
    const account = await backend.signIn();
    for (const [fields, faults] of [
      [{ name: ' ' }, { name: 'required' }],
      [{ name: 'த'.repeat(41) }, { name: 'too_long' }],
      [{ birthDate: '1899-12-31' }, { birthDate: 'too_early' }],
      [{ birthDate: '2027-01-08' }, { birthDate: 'in_future' }],
      [
        { birthDate: '1990-02-30', birthTime: '24:00' },
        { birthDate: 'invalid_date', birthTime: 'invalid_time' },
      ],
      [{ birthTime: null }, { birthTime: 'required' }],
      [{ placeId: 'nowhere' }, { placeId: 'unknown_place' }],
      [{ placeId: '\u0000' }, { placeId: 'unknown_place' }],
      [{ relation: 'pet' }, { relation: 'invalid' }],
    ]) {
      const { status, body } = await account.post('/profiles', await account.profileInput(fields));
      expect([status, body.error?.fields]).toEqual([400, faults]);
    }
    expect((await account.get('/profiles')).body.profiles).toEqual([]);
  });

  test.each(['1900-01-01', '2027-01-07'])(
    'accepts a birth on %s, with a chart and an outlook',
    async (birthDate) => {
      const account = await backend.signIn();
      const { id } = await account.addProfile({ birthDate, birthTime: '00:10' });
      const { dashas } = await ok(account.get(`/profiles/${id}/chart`));

      expect(dashas[0].from).toBe(birthDate);
      expect(dashas.at(-1).to > '2027-01-07').toBe(true);
      expect((await account.get(`/profiles/${id}/outlook`)).status).toBe(200);
    },
  );

  test('allows one self and twenty profiles, under parallel requests', async () => {
    const account = await backend.signIn();
    const self = await account.profileInput();
    const friends = await atOnce(25, () => account.post('/profiles', { ...self, relation: 'friend' }));
    const selves = await atOnce(5, () => account.post('/profiles', self));

    expect([countStatuses(friends), countStatuses(selves)]).toEqual([
      { 201: 19, 409: 6 },
      { 201: 1, 409: 4 },
    ]);
    expect(friends.map(codeOf)).toContainEqual([409, 'profile_limit']);
    expect(selves.map(codeOf)).toContainEqual([409, 'self_profile_exists']);
    const { profiles } = (await account.get('/profiles')).body;
    expect([profiles.length, profiles[0].relation]).toEqual([20, 'self']);
  });
});

describe('editing', () => {
  test('a new birthplace changes the name, coordinates, zone and chart together', async () => {
    const account = await backend.signIn();
    const { id, revision } = await account.addProfile({ place: 'Nagpur' });
    const before = await ok(account.get(`/profiles/${id}/chart`));
    const { placeId } = await account.profileInput({ place: 'Lyon' });

    expect((await account.patch(`/profiles/${id}`, { placeId })).body).toMatchObject({
      placeName: expect.stringMatching(/^Lyon.*France$/),
      lat: expect.closeTo(45.75, 1),
      lon: expect.closeTo(4.85, 1),
      tz: 'Europe/Paris',
      revision: revision + 1,
    });
    const after = await ok(account.get(`/profiles/${id}/chart`));
    expect([before.instant, after.instant]).toEqual(['1990-05-17T01:15:00.000Z', '1990-05-17T04:45:00.000Z']);
    expect(after.ascendantDegree).not.toBe(before.ascendantDegree);
  });

  test('a chosen offset stays until the place, date or time changes', async () => {
    const account = await backend.signIn();
    const bombayTime = 17_460;
    const { id, birthDate } = await account.addProfile({ place: 'Mumbai', birthDate: '1950-03-01' });
    const { placeId } = await account.profileInput({ place: 'Pune' });
    const offsetAfter = async (patch) => {
      await ok(account.patch(`/profiles/${id}`, { utcOffsetSeconds: bombayTime }));
      return (await ok(account.patch(`/profiles/${id}`, patch))).utcOffsetSeconds;
    };

    expect(await offsetAfter({ name: 'Usha', birthDate })).toBe(bombayTime);
    expect(await offsetAfter({ birthTime: '07:00', utcOffsetSeconds: 3600 })).toBe(3600);
    for (const patch of [
      { utcOffsetSeconds: null },
      { birthTime: '08:00' },
      { birthDate: '1950-03-02' },
      { placeId },
    ]) {
      expect(await offsetAfter(patch)).toBe(19_800);
    }
  });

  test('the time can become unknown and known again', async () => {
    const account = await backend.signIn();
    const { id } = await account.addProfile();
    const edit = async (patch) => (await account.patch(`/profiles/${id}`, patch)).body;

    expect(await edit({ timeUnknown: true })).toMatchObject({ timeUnknown: true, birthTime: null });
    expect(await edit({ name: 'Usha' })).toMatchObject({ timeUnknown: true });
    expect((await edit({ timeUnknown: false })).error.fields).toEqual({ birthTime: 'required' });
    expect(await edit({ birthTime: '09:00' })).toMatchObject({ timeUnknown: false, birthTime: '09:00' });
  });

  test('saving the same details keeps the revision', async () => {
    const account = await backend.signIn();
    const profile = await account.addProfile();
    expect((await account.patch(`/profiles/${profile.id}`, await account.profileInput())).body).toEqual(
      profile,
    );
  });

  test('the self profile stays the only one, and stays', async () => {
    const account = await backend.signIn();
    const self = await account.addProfile();
    const friend = await account.addProfile({ relation: 'friend' });

    expect(codeOf(await account.patch(`/profiles/${friend.id}`, { relation: 'self' }))).toEqual([
      409,
      'self_profile_exists',
    ]);
    expect(codeOf(await account.patch(`/profiles/${self.id}`, { relation: 'other' }))).toEqual([
      409,
      'self_profile_required',
    ]);
    expect(codeOf(await account.delete(`/profiles/${self.id}`))).toEqual([409, 'self_profile_required']);
  });
});

test('deleting a profile removes all that involves it, and nothing else', async () => {
  const account = await backend.signIn();
  const self = await account.addProfile();
  const [gone, kept] = await atOnce(2, () => account.addProfile({ relation: 'partner' }));
  const match = (base, ...partners) =>
    ok(account.post('/matches', { baseProfileId: base.id, partnerIds: partners.map(({ id }) => id) }));
  const [asPartner, asBase, apart] = [
    await match(self, kept, gone),
    await match(gone, kept),
    await match(self, kept),
  ];
  await ok(account.get(`/profiles/${gone.id}/outlook`));
  await ok(account.post('/alerts', { profileId: gone.id, goal: 'purchase', channels: ['inbox'] }));
  await backend.runAlerts();

  expect((await account.delete(`/profiles/${gone.id}`)).status).toBe(204);
  for (const { id } of [gone, asPartner, asBase]) expect(await backend.tablesHolding(id)).toEqual([]);
  expect((await account.get('/matches')).body.matches.map(({ id }) => id)).toEqual([apart.id]);
  expect((await account.get('/profiles')).body.profiles).toEqual([self, kept]);
});

test("another account's profile is as absent as a missing one", async () => {
  const [owner, stranger] = await atOnce(2, () => backend.signIn());
  const profile = await owner.addProfile({ relation: 'friend' });
  await ok(owner.get(`/profiles/${profile.id}/outlook`));

  for (const id of [profile.id, randomUUID(), 'not-an-id']) {
    const answers = [
      await stranger.get(`/profiles/${id}/chart`),
      await stranger.get(`/profiles/${id}/outlook`),
      await stranger.patch(`/profiles/${id}`, { name: 'Taken' }),
      await stranger.delete(`/profiles/${id}`),
    ];
    expect(answers.map(codeOf)).toEqual(Array(4).fill([404, 'not_found']));
  }
  expect((await owner.get('/profiles')).body.profiles).toEqual([profile]);
});
