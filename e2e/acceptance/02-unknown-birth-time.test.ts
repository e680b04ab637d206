import { expect, test } from 'vitest';
import { button, fillProfile, setUpSite, tiles } from '../support';

const site = setUpSite();

test('Unknown birth time: the profile saves, and the chart shows no ascendant', async () => {
  const account = await site.backend.signIn();
  const page = await site.open({ account });
  await fillProfile(page, { name: 'Ravi', date: ['17', '05', '1990'], time: null, place: 'Chennai' });
  expect(await page.getByText('Clock offset').count()).toBe(0);
  await button(page, 'See my outlook').click();

  await tiles(page).first().waitFor();
  expect((await account.get('/profiles')).body.profiles).toMatchObject([
    { timeUnknown: true, birthTime: null },
  ]);
  expect((await page.getByTestId('transit').allInnerTexts()).join()).not.toMatch(/House \d/);

  await button(page, 'Birth chart').click();
  await page.getByText('has no ascendant or houses').waitFor();
  expect(await page.getByText(/^(Ascendant|Asc)$/).count()).toBe(0);
  const placements = await page.getByTestId(/^placement-/).allInnerTexts();
  expect(placements).toHaveLength(9);
  expect(placements.join()).not.toMatch(/House \d/);
});
