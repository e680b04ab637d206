import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { furnishedAccount } from '../backend/test/seed';
import { accessFaults, clippedTexts, screensOf, setUpSite, showScreen } from './support';

const site = setUpSite();

/** Runs a check on every signed-in screen, and gives what it finds by screen. */
async function onEveryScreen(check: (page: Page) => Promise<string[]>, options = {}) {
  const furnished = await furnishedAccount(site.backend);
  const page = await site.open({ account: furnished.account, ...options });
  const found = [];
  for (const [name, screen] of Object.entries(screensOf(furnished))) {
    await showScreen(page, screen);
    found.push(...(await check(page)).map((fault) => `${name}: ${fault}`));
  }
  return found;
}

test('axe finds nothing serious, and under reduced motion nothing moves', async () => {
  const moving = (page: Page) => page.evaluate(() => document.getAnimations().map(() => 'an animation'));
  expect(
    await onEveryScreen(async (page) => [...(await accessFaults(page)), ...(await moving(page))]),
  ).toEqual([]);
});

test('text half as large again stays on a small screen', async () => {
  const enlarged = async (page: Page) => {
    // A browser has no setting for it, so each text is enlarged as a phone would.
    await page.evaluate(() => {
      const sizes = [...document.querySelectorAll<HTMLElement>('div[dir]')].map(
        (text) => [text, { ...text.style }] as const,
      );
      for (const [text, { fontSize, lineHeight }] of sizes) {
        if (lineHeight)
          Object.assign(text.style, {
            fontSize: `calc(1.5 * ${fontSize})`,
            lineHeight: `calc(1.5 * ${lineHeight})`,
          });
      }
    });
    return clippedTexts(page);
  };
  expect(await onEveryScreen(enlarged, { viewport: { width: 360, height: 740 } })).toEqual([]);
});

test('Tab reaches every control', async () => {
  const unreached = async (page: Page) => {
    const controls = page.locator(
      ':is([role=button], [role=switch], [role=radio], [role=checkbox], [role=tab], [role=link], input, textarea):visible:not([aria-disabled=true], [aria-hidden=true] *)',
    );
    await page.evaluate(() =>
      addEventListener('focusin', ({ target }) => ((target as HTMLElement).dataset.reached = 'yes')),
    );
    for (let presses = (await controls.count()) + 10; presses > 0; presses--)
      await page.keyboard.press('Tab');
    return controls.evaluateAll((all) =>
      all.filter(({ dataset }) => !dataset.reached).map(({ outerHTML }) => outerHTML.slice(0, 120)),
    );
  };
  expect(await onEveryScreen(unreached)).toEqual([]);
});
