import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { backend, refusal } from '@/test/backend';
import { phone } from '@/test/phone';
import { sample, STORAGE_V1 } from '@/test/sample';
import { later, launch, onSampleMorning, settle, stored } from '@/test/store';
import { selectStatus } from '../account';
import { signedOut } from '../actions';
import { accountApi } from '../api/account';
import { profilesApi } from '../api/profiles';
import { threadsApi } from '../api/threads';
import { selectMessages } from '../chat/selectors';
import { selectOutlook } from '../readings';
import { refreshAccount } from '../sync';
import { decodeAll } from './schema';

onSampleMorning();

const uuid = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const everything = async () => JSON.stringify(await stored());

function serveHistory() {
  backend.on('GET /threads', () => ({ threads: [sample.thread], next: null }));
  backend.on('GET /threads/:id/messages', () => ({ messages: sample.messages, next: null }));
}

test('what the first release stored opens whole, with no backend', async () => {
  await AsyncStorage.multiSet(STORAGE_V1);
  backend.reachable = false;
  const state = (await launch()).getState();

  expect(selectStatus(state)).toBe('ready');
  expect(state.account.profiles.map(({ name }) => name)).toEqual(['Asha', 'Rahul']);
  expect(selectOutlook(state, sample.self.id, '2027-01-06').spheres).toHaveLength(8);
  expect(state.readings.charts[sample.self.id].planets).toHaveLength(9);
  expect(selectMessages(state, sample.thread.id).map(({ role }) => role)).toEqual(['user', 'assistant']);
  expect(state.matches.pages.items[0].results[0].factors).toHaveLength(8);
  expect(state.alerts).toMatchObject({
    rules: [{ goal: 'purchase' }],
    unread: 1,
    inbox: { items: [{ read: false }] },
  });
  expect(Object.keys(await stored()).sort()).toEqual(STORAGE_V1.map(([key]) => key).sort());
});

test('a damaged value costs only itself', () => {
  const parts = (entries) => Object.values(decodeAll(entries)).filter((part) => part && part.length !== 0);
  fc.assert(
    fc.property(
      fc.nat(STORAGE_V1.length - 1),
      fc.oneof(fc.string(), fc.json(), fc.nat(200)),
      (at, damage) => {
        const spoil = (text) => (typeof damage === 'number' ? text.slice(0, damage) : damage);
        const entries = STORAGE_V1.map(([key, text], index) => [key, index === at ? spoil(text) : text]);
        expect(parts(entries)).toHaveLength(STORAGE_V1.length - 1);
      },
    ),
    { numRuns: 40 },
  );
});

test('values from a later release are fetched again', async () => {
  await AsyncStorage.multiSet(
    STORAGE_V1.map(([key, text]) => [key, text.replace('"version":1', '"version":99')]),
  );
  const app = await launch();
  expect(selectStatus(app.getState())).toBe('ready');
  expect(await everything()).not.toContain('version\\":99');
});

test('the largest account stays under 4 MB, with its 50 newest threads and today for everyone', async () => {
  const tamil = (length) => 'க'.repeat(length);
  backend.profiles = [
    sample.self,
    ...Array.from({ length: 19 }, (_, n) => ({ ...sample.relative, id: uuid(n) })),
  ];
  const threads = Array.from({ length: 60 }, (_, n) => ({
    ...sample.thread,
    id: uuid(100 + n),
    updatedAt: new Date(Date.UTC(2027, 0, 5) - n * 60_000).toISOString(),
  }));
  const messages = Array.from({ length: 50 }, (_, n) => ({
    ...sample.messages[0],
    id: uuid(n),
    text: tamil(6000),
  }));
  const match = { ...sample.match, results: [{ ...sample.match.results[0], verdict: tamil(15_000) }] };
  const usual = backend.handlers['GET /profiles/:id/outlook'];
  backend.on('GET /profiles/:id/outlook', (call) => ({ ...usual(call), headline: tamil(12_000) }));
  backend.on('GET /threads', () => ({ threads, next: null }));
  backend.on('GET /threads/:id/messages', () => ({ messages, next: null }));
  backend.on('GET /matches', () => ({
    matches: threads.map(({ id }) => ({ ...match, id, partnerIds: [uuid(0)] })),
    next: null,
  }));
  await launch();

  const entries = Object.entries(await stored());
  const sizes = entries.map(([key, value]) => Buffer.byteLength(key + value));
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(4_000_000);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  const kept = decodeAll(entries);
  expect(kept.threads.map(({ thread }) => thread.id).sort()).toEqual(
    threads.slice(0, 50).map(({ id }) => id),
  );
  expect(kept.threads.every(({ messages }) => messages[0]?.id === uuid(49))).toBe(true);
  expect(kept.outlooks.filter(({ outlook }) => outlook.date === '2027-01-06')).toHaveLength(20);
});

test.each([
  ['a thread', () => threadsApi.endpoints.deleteThread.initiate(sample.thread.id)],
  ['the history', () => threadsApi.endpoints.clearHistory.initiate()],
])(
  'deleting %s clears the copy, even against a list that was already on its way',
  async (_what, deletion) => {
    serveHistory();
    const app = await launch();
    expect(await everything()).toContain(sample.thread.title);

    const stale = later();
    backend.on('GET /threads', () => stale.reply);
    app.dispatch(threadsApi.endpoints.threads.initiate({ profileId: sample.self.id }));
    await settle();
    backend.on('DELETE /threads/:id', () => null);
    backend.on('DELETE /threads', () => null);
    await app.dispatch(deletion());
    backend.on('GET /threads', () => ({ threads: [], next: null }));
    stale.give({ threads: [sample.thread], next: null });
    await settle();

    expect(await everything()).not.toContain(sample.thread.id);
  },
);

test('deleting a partner clears their readings, matches, the threads of those and their alerts', async () => {
  const profileId = sample.relative.id;
  serveHistory();
  backend.on('GET /threads', () => ({
    threads: [{ ...sample.thread, matchId: sample.match.id }],
    next: null,
  }));
  backend.on('GET /matches', () => ({ matches: [sample.match], next: null }));
  backend.on('GET /alerts', () => ({ alerts: [{ ...sample.alert, profileId }] }));
  backend.on('GET /inbox', () => ({ hits: [{ ...sample.hit, profileId }], unread: 1, next: null }));
  backend.on('DELETE /profiles/:id', () => ((backend.reachable = false), null));
  const app = await launch();
  expect(await everything()).toContain(sample.thread.id);

  await app.dispatch(profilesApi.endpoints.deleteProfile.initiate(profileId));
  await settle();

  for (const id of [profileId, sample.match.id, sample.thread.id])
    expect(await everything()).not.toContain(id);
  expect(app.getState().alerts.unread).toBe(0);
});

test.each([
  ['signing out', (app) => app.dispatch(signedOut())],
  ['deleting the account', (app) => app.dispatch(accountApi.endpoints.deleteAccount.initiate())],
  ['a 401', (app) => (backend.on('GET /me', () => refusal('unauthorized')), app.dispatch(refreshAccount()))],
])('%s clears everything, and a late reply brings nothing back', async (_how, leave) => {
  serveHistory();
  backend.on('DELETE /me', () => null);
  const app = await launch();
  const late = later();
  backend.on('GET /threads', () => late.reply);
  app.dispatch(threadsApi.endpoints.threads.initiate({ profileId: sample.self.id }));
  await settle();

  leave(app);
  await settle();
  late.give({ threads: [sample.thread], next: null });
  await settle();

  expect(selectStatus(app.getState())).toBe('signedOut');
  expect(await stored()).toEqual({});
  expect(phone.keychain.size).toBe(0);
  expect(JSON.stringify(app.getState())).not.toContain(sample.user.id);
});
