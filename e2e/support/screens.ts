import type { Page } from 'playwright-core';
import type { Furnished } from '../../backend/test/seed';

/** Each signed-in screen's address, and something that shows once its data has. */
export const screensOf = ({ threadId, match, rule, partner, hit }: Furnished) => ({
  Today: ['/', '[data-testid=sphere-career]'],
  Sphere: ['/sphere/finance', '[data-testid=action]'],
  Chart: ['/chart', '[data-testid=placement-sun]'],
  Ask: ['/ask', '[data-testid=thread]'],
  Chat: [`/chat/${threadId}`, '[data-testid=answer]'],
  Match: ['/match', '[data-testid=match]'],
  'New match': ['/match/new', 'text=Ravi'],
  Report: [`/match/${match.id}`, '[data-testid=match-factor]'],
  Alerts: ['/alerts', '[data-testid=alert-hit]'],
  'Alert editor': [`/alert/${rule.id}`, 'text=Ravi'],
  'Inbox hit': [`/hit/${hit.id}`, 'text=purchase'],
  'Profile editor': [`/profile/${partner.id}`, 'input[value=Ravi]'],
  Settings: ['/settings', 'text=Ravi'],
});

export async function showScreen(page: Page, [path, selector]: string[]): Promise<void> {
  await page.goto(path);
  await page.locator(selector).first().waitFor();
  await page.evaluate('document.fonts.ready');
}

/** The texts that run off the side of the screen or out of their box, unless they scroll sideways or end in "…" by design. */
export const clippedTexts = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const scrollsSideways = (element) =>
      !!element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('div[dir]')]
      .filter(
        (text) => text.checkVisibility() && !text.closest('[aria-hidden=true]') && !scrollsSideways(text),
      )
      .filter((text) => getComputedStyle(text).textOverflow !== 'ellipsis')
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 2;
      })
      .map((text) => text.textContent);
  });
