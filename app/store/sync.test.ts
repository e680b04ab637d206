import NetInfo from '@react-native-community/netinfo';
import { backend, refusal } from '@/test/backend';
import { phone } from '@/test/phone';
import { sample } from '@/test/sample';
import { launch, onSampleMorning, settle, stored } from '@/test/store';
import { accountApi } from './api/account';
import { profilesApi } from './api/profiles';
import { selectOutlook } from './readings';
import { refreshAccount } from './sync';

onSampleMorning();

const OUTLOOK = 'GET /profiles/:id/outlook';
const daysAsked = ({ id }) =>
  backend
    .callsTo(OUTLOOK)
    .filter((call) => call.id === id)
    .map(({ query }) => Number(query.date.slice(-2)));

async function launchAndForget() {
  const app = await launch();
  backend.calls = [];
  return app;
}

test("the coming week is kept for the user, and two days for the others, asked for in the phone's zone", async () => {
  await launch();
  expect(daysAsked(sample.self)).toEqual([6, 7, 8, 9, 10, 11, 12]);
  expect(daysAsked(sample.relative)).toEqual([6, 7]);
  expect(backend.callsTo(OUTLOOK)[0].headers).toMatchObject({
    'X-Time-Zone': 'Asia/Kolkata',
    Authorization: 'Bearer token',
  });
});

test('a relaunch and a refresh fetch no outlook again', async () => {
  (await launchAndForget()).quit();
  const app = await launch();
  await app.dispatch(refreshAccount());
  await settle();
  expect(backend.callsTo(OUTLOOK)).toEqual([]);
});

test('at midnight the day turns, one more is fetched and the old one goes', async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 23, 59, 30));
  const app = await launchAndForget();
  await settle(31_000);
  expect(app.getState().device.today).toBe('2027-01-07');
  expect([daysAsked(sample.self), daysAsked(sample.relative)]).toEqual([[13], [8]]);
  expect(Object.keys(await stored()).join()).not.toContain('2027-01-06');
});

test.each([
  ['zone', () => (phone.zone = 'Asia/Colombo')],
  ['language on another device', () => (backend.user = { ...sample.user, language: 'ta' })],
  ['birth time on another device', () => (backend.profiles = [{ ...sample.self, revision: 99 }])],
])('a change of %s fetches the week again', async (_what, change) => {
  const app = await launchAndForget();
  change();
  await app.dispatch(refreshAccount());
  await settle();
  expect(daysAsked(sample.self)).toEqual([6, 7, 8, 9, 10, 11, 12]);
});

test("an edit discards that profile's readings at once, and no one else's", async () => {
  const app = await launch();
  backend.on('PATCH /profiles/:id', () => ((backend.reachable = false), { ...sample.self, revision: 99 }));
  await app.dispatch(
    profilesApi.endpoints.updateProfile.initiate({ id: sample.self.id, birthTime: '07:00' }),
  );
  await settle();
  const keys = Object.keys(await stored()).join();
  expect(keys).not.toContain(sample.self.id);
  expect(keys).toContain(`outlook:${sample.relative.id}`);
});

test('past the stored days, the last of them is still shown', async () => {
  (await launch()).quit();
  jest.setSystemTime(new Date(2027, 1, 1, 9));
  backend.reachable = false;
  (await launch()).quit();
  expect(selectOutlook((await launch()).getState(), sample.self.id, '2027-02-01').date).toBe('2027-01-12');
});

test('a refused outlook is not asked for in a loop', async () => {
  backend.on(OUTLOOK, () => refusal('internal'));
  await launchAndForget();
  await settle(30_000);
  expect(backend.callsTo(OUTLOOK)).toEqual([]);
});

test('a backend that is down means offline, until it answers again', async () => {
  backend.reachable = false;
  const app = await launch();
  expect(app.getState().device.online).toBe(false);
  backend.reachable = true;
  await settle(3_100);
  expect(app.getState().device.online).toBe(true);
  expect(daysAsked(sample.self)).toHaveLength(7);
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'http://localhost:3000/api/health' }),
  );
});

test("the first language is the device's, and then the account's", async () => {
  phone.languages = ['mr', 'hi', 'en'];
  const app = await launch({ signedIn: false });
  expect(app.getState().device.language).toBe('hi');
  await app.dispatch(accountApi.endpoints.signIn.initiate({ email: 'asha@example.org', code: '123456' }));
  await settle();
  expect(app.getState().device.language).toBe('en');
  expect(phone.keychain.get('session-token')).toBe('token');
});
