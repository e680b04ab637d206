import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { chromium, type Browser, type BrowserContextOptions } from 'playwright-core';
import { startBackend, type Account, type Backend, type BackendOptions } from '../../backend/test/harness';

const WEB_DIR = resolve(process.env.WEB_DIR ?? join(import.meta.dirname, '../../app/dist'));

/** The real backend, serving the web build. */
export function startSite(options: BackendOptions = {}): Promise<Backend> {
  if (!existsSync(join(WEB_DIR, 'index.html')))
    throw new Error(`No web build in ${WEB_DIR}: run "npm test".`);
  return startBackend({ ...options, env: { WEB_DIR, ...options.env } });
}

export const launchBrowser = (): Promise<Browser> =>
  chromium.launch({ executablePath: process.env.CHROMIUM_PATH });

export interface PhoneOptions extends BrowserContextOptions {
  /** Starts signed in as this account, with nothing stored yet. */
  account?: Account;
  /** Where the browser's clock starts. It then runs on, and `page.clock` moves it. */
  now?: string;
}

/** A fresh install on a phone in India. The service worker is off unless `serviceWorkers: 'allow'` is given. */
export async function newPhone(
  browser: Browser,
  url: string,
  { account, now, ...options }: PhoneOptions = {},
) {
  const localStorage = account ? [{ name: 'session-token', value: account.token }] : [];
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Kolkata',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(30_000);
  if (now) await context.clock.install({ time: new Date(now) });
  return context;
}
