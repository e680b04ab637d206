import { expect, test } from 'vitest';
import { accessFaults, button, choosePlace, fillProfile, setUpSite, textbox, tiles } from './support';

const site = setUpSite();

async function onboarding() {
  const account = await site.backend.signIn();
  const page = await site.open({ account });
  async function save() {
    await button(page, 'See my outlook').click();
    await tiles(page).first().waitFor();
    return (await account.get('/profiles')).body.profiles[0];
  }
  return { page, save };
}

// In 2021 New York went from 02:00 to 03:00 on 14 March, and from 02:00 back to 01:00 on 7 November.
test.each([
  {
    date: ['7', '11', '2021'],
    time: ['1', '30'],
    says: 'happened twice',
    choice: 'After the change (UTC−05:00)',
    hours: -5,
  },
  {
    date: ['14', '3', '2021'],
    time: ['2', '30'],
    says: 'never showed',
    choice: 'After the change (UTC−04:00)',
    hours: -4,
  },
])(
  'a time that $says is saved only once an offset is chosen',
  async ({ date, time, says, choice, hours }) => {
    const { page, save } = await onboarding();
    await fillProfile(page, { name: 'Noor', date, time, place: 'New York City' });
    await page.getByText(says).waitFor();
    await button(page, 'See my outlook').click();
    await page.getByRole('alert').getByText('Choose which time is meant').waitFor();
    expect(await accessFaults(page)).toEqual([]);

    await page.getByRole('radio', { name: choice }).click();
    expect(await save()).toMatchObject({ utcOffsetSeconds: hours * 3600 });
  },
);

test('the offset can be typed, as for a birth on Bombay time', async () => {
  const { page, save } = await onboarding();
  await fillProfile(page, { name: 'Dada', date: ['9', '2', '1948'], time: ['10', '00'], place: 'Mumbai' });
  await button(page, 'Change').click();
  await textbox(page, 'UTC offset').fill('+4:51');
  expect(await save()).toMatchObject({ utcOffsetSeconds: 4 * 3600 + 51 * 60 });
});

test('errors show under their fields, and what was typed stays', async () => {
  const { page } = await onboarding();
  await textbox(page, 'Day').pressSequentially('3');
  // 31 February 1990: the cursor moves on by itself, and a Tab on top of that skips nothing.
  await page.keyboard.type('1');
  await page.keyboard.press('Tab');
  await page.keyboard.type('2/1990');
  await textbox(page, 'Birthplace').fill('Xqzzyville');
  await page.getByText('Try the nearest larger town').waitFor();
  await button(page, 'See my outlook').click();

  expect(await page.getByRole('alert').allInnerTexts()).toEqual([
    'This is required.',
    'Enter a real date, with a four-digit year.',
    'This is required.',
    'Choose a place from the list.',
  ]);
  const typed = await Promise.all(
    ['Day', 'Month', 'Year', 'Birthplace'].map((name) => textbox(page, name).inputValue()),
  );
  expect(typed).toEqual(['31', '2', '1990', 'Xqzzyville']);
});

test('editing Nagpur to Lyon changes the name, coordinates, zone and chart together', async () => {
  const account = await site.newAccount({
    profile: { place: 'Nagpur', birthDate: '1990-05-17', birthTime: '14:30' },
  });
  const page = await site.open({ account, path: '/chart' });
  await page.getByText('Clock offset UTC+05:30').waitFor();
  const moonBefore = await page.getByTestId('placement-moon').innerText();

  await button(page, 'Edit birth details').click();
  await textbox(page, 'Birthplace').fill('Lyon');
  await button(page, 'Save').click();
  await page.getByText('Choose a place from the list.').waitFor();
  await choosePlace(page, 'Lyon');
  await page.getByText('Clock offset: UTC+02:00').waitFor();
  await button(page, 'Save').click();

  await page.getByText('Clock offset UTC+02:00').waitFor();
  expect(await page.getByTestId('placement-moon').innerText()).not.toBe(moonBefore);
  expect((await account.get('/profiles')).body.profiles[0]).toMatchObject({
    placeName: expect.stringMatching(/^Lyon, .*France$/),
    lat: expect.closeTo(45.75, 1),
    lon: expect.closeTo(4.85, 1),
    tz: 'Europe/Paris',
  });
});

test('leaving a half-filled form asks first', async () => {
  const page = await site.open({ account: await site.newAccount() });
  await button(page, 'Add a profile').click();
  await textbox(page, 'Name').fill('Appa');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  expect(await textbox(page, 'Name').inputValue()).toBe('Appa');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await tiles(page).first().waitFor();
  expect(await textbox(page, 'Name').count()).toBe(0);
});
