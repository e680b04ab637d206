import { expect, test } from 'vitest';
import { accessFaults, button, fillProfile, setUpSite, signInWithCode, tiles } from '../support';

const site = setUpSite();

test('New user onboarding: Today shows 8 coloured spheres, 4 questions, a theme, yogas and transits', async () => {
  const page = await site.open();
  await button(page, 'Send code').waitFor();
  expect(await accessFaults(page)).toEqual([]);
  await signInWithCode(page, site.backend, ' Asha@Example.org ');

  await fillProfile(page, { name: 'Asha', date: ['17', '5', '1990'], time: ['6', '45'], place: 'Chennai' });
  await page.getByText('Clock offset: UTC+05:30').waitFor();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'See my outlook').click();

  await tiles(page).first().waitFor();
  expect(await tiles(page).count()).toBe(8);
  const tabBar = await page.getByRole('tablist').boundingBox();
  for (const tile of await tiles(page).all()) {
    expect(await tile.innerText()).toMatch(/Favourable|Mixed|Careful/);
    const { y, height } = await tile.boundingBox();
    expect(y + height, 'on screen without scrolling').toBeLessThan(tabBar.y);
  }
  expect(await page.getByTestId('mind-question').count()).toBe(4);
  expect(await page.getByTestId('theme').innerText()).toMatch(/Day [\d,]+ of [\d,]+/);
  expect(await page.getByTestId('yoga').count()).toBeGreaterThan(0);
  expect(await page.getByTestId('transit').count()).toBe(9);
  expect(await accessFaults(page)).toEqual([]);

  // Born an hour after sunrise, with the Sun just into Taurus, so Taurus rises.
  await button(page, 'Birth chart').click();
  expect(await page.getByTestId('cell-taurus').innerText()).toMatch(/Asc\s+Su/);
  expect(await accessFaults(page)).toEqual([]);
});
