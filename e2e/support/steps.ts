import type { Language } from '@astro/contract';
import type { CDPSession, Locator, Page } from 'playwright-core';
import { CATALOGS } from '../../app/i18n/catalogs';
import type { Backend } from '../../backend/test/harness';

/** The screens' own texts, for tests in any language. */
export const textsIn = (language: Language = 'en') => CATALOGS[language];

/** Screens under the top one stay in the page, hidden. */
export const visible = (locator: Locator): Locator => locator.filter({ visible: true });

export const button = (scope: Page | Locator, name: string | RegExp): Locator =>
  scope.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

/** Signs in through the screens, with the code from the real mail. */
export async function signInWithCode(page: Page, backend: Backend, email: string, language?: Language) {
  const { signIn } = textsIn(language);
  await page.getByRole('textbox', { name: signIn.email, exact: true }).fill(email);
  await button(page, signIn.sendCode).click();
  const code = page.getByRole('textbox', { name: signIn.code, exact: true });
  await code.waitFor();
  await code.fill(backend.mailbox.codeFor(email.trim().toLowerCase()));
  await button(page, signIn.submit).click();
  await code.waitFor({ state: 'hidden' });
}

export const questions = (page: Page): Locator => visible(page.getByTestId('question'));
export const answers = (page: Page): Locator => visible(page.getByTestId('answer'));
export const threadRows = (page: Page): Locator => visible(page.getByTestId('thread'));

export const composer = (page: Page, language?: Language): Locator =>
  page.getByRole('textbox', { name: textsIn(language).chat.inputLabel });

/** The chips under the newest finished answer. */
export const followUps = (page: Page, language?: Language): Locator =>
  page
    .getByRole('group', { name: textsIn(language).chat.followUps })
    .last()
    .getByRole('button');

/** Types into the open chat and sends, without waiting for the answer. */
export async function sendQuestion(page: Page, text: string, language?: Language): Promise<void> {
  await composer(page, language).fill(text);
  await button(page, textsIn(language).chat.send).click();
}

/** Waits until the open chat shows this many finished answers. */
export const answered = (page: Page, count = 1): Promise<void> =>
  answers(page)
    .and(page.locator('[aria-busy="false"]'))
    .nth(count - 1)
    .waitFor();

/** From a tab: opens a new chat, asks, and waits for the whole answer. */
export async function askInNewChat(page: Page, text: string, language?: Language): Promise<void> {
  const { tabs, chat } = textsIn(language);
  await openTab(page, tabs.ask);
  await button(page, chat.newQuestion).click();
  await sendQuestion(page, text, language);
  await answered(page);
}

/** Everything in the phone's storage. */
export const storedOn = (page: Page): Promise<Record<string, string>> =>
  page.evaluate(() => ({ ...localStorage }));

/** Waits until the coming week is stored and, where one is allowed, the service worker holds the app. */
export async function readyForOffline(page: Page, { serviceWorker = false } = {}): Promise<void> {
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.startsWith('astro:chart:')));
  if (serviceWorker) await page.waitForFunction(() => navigator.serviceWorker.controller);
}

/** Sends the app to the background, or brings it back. */
export const setHidden = (page: Page, hidden: boolean): Promise<void> =>
  page.evaluate((hidden) => {
    const value = hidden ? 'hidden' : 'visible';
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

/** Moves the phone to another zone. Open it with `timezoneId: undefined`, since a zone can be set only one way. */
export async function travelTo(page: Page, timezoneId: string): Promise<void> {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await session.send('Emulation.setTimezoneOverride', { timezoneId });
}
const sessions = new WeakMap<Page, CDPSession>();
