import { NAMES } from '@astro/contract';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { CATALOGS } from '@/i18n/catalogs';
import { renderApp } from '@/test/app';
import { backend, refusal } from '@/test/backend';
import { sample } from '@/test/sample';
import { press, type } from '@/test/steps';

/** Answers the system's picker: a dialog on Android, wheels in a sheet on iOS. */
async function pick(field, moment) {
  await press(field);
  if (Platform.OS === 'android') {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(moment)));
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(moment));
    await press('Done');
  }
}

test('a newcomer signs in, gives their birth with the pickers, and reaches Today', async () => {
  backend.profiles = [];
  backend.on('POST /auth/code', () => ({ delivery: 'terminal' }));
  backend.on('GET /places', () => ({
    places: [{ id: '7', name: 'Chennai, Tamil Nadu, India', lat: 13, lon: 80, tz: 'Asia/Kolkata' }],
  }));
  backend.on('POST /birth-clock', () => ({ kind: 'plain', offsets: [19_800] }));
  backend.on('POST /profiles', () => (backend.profiles = [sample.self])[0]);
  renderApp('/', { signedIn: false });

  await type('Email', ' Asha@Example.org ');
  await press('Send code');
  await screen.findByText(/Look for the code in the terminal/);
  await type('Code', '१२३४५६');
  await press('Sign in');

  await type('Name', 'Asha');
  expect(backend.callsTo('POST /auth/session')[0].body).toMatchObject({
    email: 'asha@example.org',
    code: '123456',
  });
  await pick('Birth date', '1990-05-17T12:00Z');
  await pick('Birth time', '2000-01-01T06:45Z');
  await type('Birthplace', 'chen');
  await press('Chennai, Tamil Nadu, India');
  await screen.findByText('Clock offset: UTC+05:30');
  await press('See my outlook');

  expect(await screen.findAllByTestId(/^sphere-/)).toHaveLength(8);
  expect(backend.callsTo('POST /profiles')[0].body).toMatchObject({
    relation: 'self',
    birthDate: '1990-05-17',
    birthTime: '06:45',
    placeId: '7',
  });
});

test('Sign-in says when there is no connection, and when the code is wrong', async () => {
  backend.reachable = false;
  backend.on('POST /auth/session', () => refusal('invalid_code'));
  renderApp('/chart', { signedIn: false });
  await type('Email', 'asha@example.org');
  await press('Send code');
  await screen.findByText('No connection. Try again.');

  backend.reachable = true;
  await press('Send code');
  await type('Code', '000000');
  await press('Sign in');
  expect(await screen.findByText(/That code is wrong/)).toBeVisible();
});

test('a language chosen on Sign-in applies at once', async () => {
  renderApp('/', { signedIn: false });
  await press('Language: English');
  await press('தமிழ்', 'radio');
  expect(await screen.findByRole('button', { name: `${CATALOGS.ta.common.language}: தமிழ்` })).toBeVisible();
  expect(screen.getByText(CATALOGS.ta.signIn.lead)).toBeVisible();
});

test('Today marks the spheres that changed, and a tile opens its reason and actions', async () => {
  const spheres = sample.outlook.spheres.map((sphere) => ({
    ...sphere,
    colour: 'green',
    prevColour: sphere.key === 'finance' ? 'red' : 'green',
  }));
  const usual = backend.handlers['GET /profiles/:id/outlook'];
  backend.on('GET /profiles/:id/outlook', (call) => ({ ...usual(call), spheres, yogas: [] }));
  renderApp();

  expect(await screen.findAllByText('Changed')).toHaveLength(1);
  expect(screen.getByText(/None of the classical yogas/)).toBeVisible();
  await press('Finance, Favourable, Changed');
  const finance = spheres.find(({ key }) => key === 'finance');
  expect(await screen.findByText('Yesterday: Careful')).toBeVisible();
  for (const text of [finance.reason, ...finance.actions]) expect(screen.getByText(text)).toBeVisible();
});

test('a planet moves to its next sign while Today is open', async () => {
  const at = new Date(Date.now() + 600_000).toISOString();
  const [sun] = sample.outlook.transits;
  const change = {
    at,
    before: { ...sun, sign: 'leo', degree: 29.99 },
    after: { ...sun, sign: 'virgo', degree: 0 },
  };
  const usual = backend.handlers['GET /profiles/:id/outlook'];
  backend.on('GET /profiles/:id/outlook', (call) => ({ ...usual(call), transits: [{ ...sun, change }] }));
  renderApp();

  await screen.findByText('Leo 29°59′');
  expect(screen.getByText(/^Enters Virgo today at/)).toBeVisible();
  await act(() => jest.advanceTimersByTimeAsync(720_000));
  expect(screen.getByText('Virgo 0°00′')).toBeVisible();
});

test('a pending chart says so', async () => {
  backend.profiles = [{ ...sample.self, status: 'chart_pending' }];
  renderApp();
  expect(await screen.findByText('Chart pending')).toBeVisible();
});

test.each(['North Indian', 'South Indian'])('the %s chart puts each planet in its sign', async (style) => {
  renderApp('/chart');
  await press(style, 'radio');
  for (const { planet, sign } of sample.chart.planets) {
    const cell = within(screen.getByTestId(`cell-${sign}`));
    expect(cell.getByText(new RegExp(`^\\(?${NAMES.en.planetsShort[planet]}\\)?$`))).toBeVisible();
  }
});
