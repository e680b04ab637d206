import type { Browser, BrowserContext, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import type { Account, Backend, BackendOptions } from '../../backend/test/harness';
import type { SignInOptions } from '../../backend/test/client';
import { launchBrowser, newPhone, startSite, type PhoneOptions } from './browser';

/**
 * Call once at the top of a test file: one backend and one browser for the file, and fresh phones for each test.
 * A test fails if a page throws or breaks the content security policy.
 */
export function setUpSite(options: BackendOptions | (() => BackendOptions | Promise<BackendOptions>) = {}) {
  let backend: Backend;
  let browser: Browser;
  const phones: BrowserContext[] = [];
  const errors: string[] = [];

  beforeAll(async () => {
    const given = typeof options === 'function' ? await options() : options;
    [backend, browser] = await Promise.all([startSite(given), launchBrowser()]);
  });
  afterEach(async () => {
    await Promise.all(phones.splice(0).map((phone) => phone.close()));
    expect(errors.splice(0)).toEqual([]);
  });
  afterAll(async () => {
    await browser?.close();
    await backend?.stop();
  });

  return {
    get backend(): Backend {
      return backend;
    },

    /** A new account with its own profile: Asha, born in Chennai, unless `profile` says otherwise. */
    async newAccount({ profile, ...signIn }: SignInOptions & { profile?: Record<string, unknown> } = {}) {
      const account: Account = await backend.signIn(signIn);
      return { ...account, self: await account.addProfile(profile) };
    },

    /** Opens the app at `path` on a new phone, signed in if `account` is given. */
    async open({ path = '/', ...phoneOptions }: PhoneOptions & { path?: string } = {}): Promise<Page> {
      const phone = await newPhone(browser, backend.url, phoneOptions);
      phones.push(phone);
      phone.on('weberror', (failure) => errors.push(String(failure.error().stack ?? failure.error())));
      phone.on(
        'console',
        (line) => line.text().includes('Content Security Policy') && errors.push(line.text()),
      );
      const page = await phone.newPage();
      await page.goto(path);
      return page;
    },
  };
}
