import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { button, setUpSite, textbox } from './support';

const site = setUpSite();

const fontsLoaded = (page: Page): Promise<string[]> =>
  page.evaluate(async () => [...(await document.fonts.ready)].map(({ family }) => family));

test('a font is fetched only when text in its script shows, and the language picker needs no large one', async () => {
  const page = await site.open();
  await textbox(page, 'Email').waitFor();
  expect((await fontsLoaded(page)).join()).not.toMatch(/tamil|chinese|japanese/);

  await button(page, 'Language: English').click();
  await page.getByRole('radio', { name: '日本語' }).waitFor();
  await expect.poll(() => fontsLoaded(page)).toContain('app-tamil');
  expect((await fontsLoaded(page)).join()).not.toMatch(/chinese|japanese/);

  await button(page, 'Close').click();
  await textbox(page, 'Email').fill('さくら');
  await expect.poll(() => fontsLoaded(page), { timeout: 20_000 }).toContain('app-japanese');
  expect(await fontsLoaded(page)).not.toContain('app-chinese');
});
