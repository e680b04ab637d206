import { expect, test } from 'vitest';
import { accessFaults, button, readyForOffline, setUpSite, signInWithCode, storedOn } from '../support';
import { addMatch } from '../support/matches';

const site = setUpSite();

test('Account deletion: back to Sign-in with nothing left, and then to onboarding', async () => {
  const account = await site.newAccount();
  await addMatch(account, ['Rahul']);
  const page = await site.open({ account });
  await readyForOffline(page);

  await button(page, 'Settings').click();
  await button(page, 'Delete account').waitFor();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Delete account').click();
  const word = page.getByRole('textbox', { name: 'Type DELETE to confirm' });
  await word.fill('delet');
  expect(await button(page, 'Delete for good').isDisabled()).toBe(true);
  await word.fill(' delete ');
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Delete for good').click();

  await button(page, 'Send code').waitFor();
  await expect.poll(() => storedOn(page)).toEqual({});
  expect(await site.backend.tablesHolding(account.user.id)).toEqual([]);
  expect((await account.get('/me')).status).toBe(401);

  await signInWithCode(page, site.backend, account.email);
  await page.getByRole('heading', { name: 'Begin with your birth' }).waitFor();
});
