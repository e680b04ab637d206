import { expect, test } from 'vitest';
import { ok } from '../backend/test/harness';
import { accessFaults, addMatch, button, openTab, setUpSite, textbox } from './support';

const site = setUpSite();

test('the address for alerts changes only with its code, and the sign-in address stays', async () => {
  const account = await site.newAccount();
  const page = await site.open({ account, path: '/settings' });

  await button(page, /^Email for alerts/).click();
  await textbox(page, 'Email').fill(' Other@Example.org ');
  await button(page, 'Send code').click();
  await textbox(page, 'Code').waitFor();
  const code = site.backend.mailbox.codeFor('other@example.org');
  await textbox(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Confirm address').click();
  await page.getByText('That code is wrong').waitFor();
  expect(await accessFaults(page)).toEqual([]);
  await textbox(page, 'Code').fill(code);
  await button(page, 'Confirm address').click();

  await button(page, 'Email for alerts, other@example.org').waitFor();
  expect(await ok(account.get('/me'))).toMatchObject({
    email: 'other@example.org',
    authSubject: account.email,
  });
});

test("deleting a profile says what goes and takes its match; the user's own has no such button", async () => {
  const account = await site.newAccount();
  await addMatch(account, ['Rahul']);
  const page = await site.open({ account, path: '/match' });
  await page.getByTestId('match').waitFor();

  await button(page, 'Settings').click();
  await button(page, 'Delete Rahul').click();
  await page.getByText('with every match that includes it').waitFor();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  expect(await button(page, /^Delete (Asha|Rahul)$/).count()).toBe(0);

  await button(page, 'Back').click();
  await openTab(page, 'Match');
  await page.getByText('No matches yet').waitFor();
});
