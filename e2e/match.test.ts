import { expect, test } from 'vitest';
import { ok } from '../backend/test/harness';
import { addMatch, addPartners, button, fillProfile, openTab, savedBy, setUpSite } from './support';

const site = setUpSite();

test('odd names stay text in the report and the file name, and Share downloads where there is no sheet', async () => {
  const account = await site.newAccount();
  const match = await addMatch(account, ['<b>Zoë</b>', '=1+1', '../x', 'Two\nlines']);
  const page = await site.open({ account, path: `/match/${match.id}` });

  const names = page.getByTestId('match-findings').getByRole('heading');
  await names.first().waitFor();
  expect(await names.allInnerTexts()).toEqual(['<b>Zoë</b>', '=1+1', '../x', 'Two lines']);
  expect(await page.locator('b').count()).toBe(0);
  expect((await savedBy(page, 'share')).suggestedFilename()).toBe(
    'Match-report-Asha-b-Zoë-b-1-1-x-Two-lines.png',
  );
});

test('a partner made inline is chosen, a fifth cannot be, and the match can be deleted', async () => {
  const account = await site.newAccount();
  await addPartners(account, ['Rahul', 'Amit', 'Karthik', 'Dev']);
  const page = await site.open({ account, path: '/match' });

  await button(page, 'New match').click();
  for (const name of ['Rahul', 'Amit', 'Karthik']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Add someone new').click();
  await fillProfile(page, { name: 'Meera', date: ['3', '4', '1991'], time: ['10', '15'], place: 'Pune' });
  await button(page, 'Save').click();
  await page.getByRole('checkbox', { name: 'Meera', checked: true }).waitFor();
  expect(await page.getByRole('checkbox', { name: 'Dev' }).isDisabled()).toBe(true);
  await button(page, 'Compare').click();
  await page.getByTestId('match-column').filter({ hasText: 'Meera' }).waitFor();

  await button(page, 'Delete match').click();
  await button(page, 'Delete').click();
  await page.getByText('No matches yet').waitFor();
  expect((await ok(account.get('/matches'))).matches).toEqual([]);
});

test('offline, a report can be read but nothing matched, deleted or edited', async () => {
  const account = await site.newAccount();
  await addMatch(account, ['Rahul']);
  await ok(account.post('/alerts', { profileId: account.self.id, goal: 'risk', channels: ['inbox'] }));
  const page = await site.open({ account, path: '/alerts' });
  await page.getByTestId('alert-rule').waitFor();
  await openTab(page, 'Match');
  await page.getByTestId('match').waitFor();

  await page.context().setOffline(true);
  await page.getByRole('status').filter({ hasText: 'You are offline' }).waitFor();
  expect(await button(page, 'New match').isDisabled()).toBe(true);
  await page.getByTestId('match').click();
  await page.getByText('Graha Maitri', { exact: true }).waitFor();
  expect(await button(page, 'Delete match').isDisabled()).toBe(true);

  await button(page, 'Back').click();
  await openTab(page, 'Alerts');
  expect(await button(page, 'Add alert').isDisabled()).toBe(true);
  expect(await page.getByRole('switch').isDisabled()).toBe(true);
  await button(page, 'Settings').click();
  expect(await button(page, 'Delete Rahul').isDisabled()).toBe(true);
  expect(await button(page, 'Sign out').isEnabled()).toBe(true);
});
