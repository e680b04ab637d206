import { expect, test } from 'vitest';
import { setUpSite, tiles } from './support';

const site = setUpSite();

test('pulling Today down brings in a profile that was added on another phone', async () => {
  const account = await site.newAccount();
  const page = await site.open({ account, hasTouch: true });
  await tiles(page).first().waitFor();
  await account.addProfile({ name: 'Amma', relation: 'parent' });
  const amma = page.getByRole('radio', { name: 'Amma' });
  expect(await amma.count()).toBe(0);

  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 200, y: 190 }] });
  for (const y of [240, 300, 360]) {
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 200, y }] });
  }
  await page.getByRole('progressbar').waitFor();
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await amma.waitFor();
});

test('a keyboard alone switches profile and opens a sphere, with the focus always shown', async () => {
  const account = await site.newAccount();
  await account.addProfile({ name: 'Amma', relation: 'parent' });
  const page = await site.open({ account });
  await tiles(page).first().waitFor();

  async function tabTo(label: RegExp) {
    const focused = page.locator(':focus');
    for (let presses = 0; presses < 12; presses++) {
      await page.keyboard.press('Tab');
      expect(await focused.evaluate((element) => getComputedStyle(element).outlineWidth)).toBe('2px');
      if (label.test((await focused.getAttribute('aria-label')) ?? '')) return;
    }
    throw new Error(`Tab never reached ${label}`);
  }

  await tabTo(/^Amma$/);
  await page.keyboard.press('Space');
  await page.getByRole('status').getByText('Amma').waitFor();
  await tabTo(/^Career,/);
  await page.keyboard.press('Enter');
  await page.getByRole('heading', { name: 'Career' }).waitFor();
});

test('under reduced motion nothing is animated', async () => {
  const account = await site.newAccount();
  const running = [];
  for (const reducedMotion of ['no-preference', 'reduce'] as const) {
    const page = await site.open({ account, reducedMotion });
    await tiles(page).first().waitFor();
    running.push(await page.evaluate(() => document.getAnimations().length > 0));
  }
  expect(running).toEqual([true, false]);
});
