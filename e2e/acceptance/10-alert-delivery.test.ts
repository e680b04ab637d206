import { expect, test } from 'vitest';
import { ok } from '../../backend/test/harness';
import { accessFaults, button, openTab, setUpSite } from '../support';
import { arrangePurchaseWindow } from '../support/alerts';

const site = setUpSite();
const TITLE = 'A window for a major purchase';

test('Alert delivery: one inbox hit and one mail, after two runs of the job', async () => {
  const account = await site.newAccount();
  await arrangePurchaseWindow(account);
  const page = await site.open({ account });

  await openTab(page, 'Alerts');
  await button(page, 'Add alert').click();
  await page.getByRole('radio', { name: 'Major purchase' }).click();
  await page.getByRole('switch', { name: 'Email' }).click();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Save').click();
  await page.getByRole('switch', { name: 'Watch for: Major purchase (Asha)', checked: true }).waitFor();

  await site.backend.runAlerts();
  await site.backend.runAlerts();

  await openTab(page, 'Match');
  await openTab(page, 'Alerts');
  await button(page, new RegExp(`^Unread, ${TITLE}`)).waitFor();
  expect(await page.getByTestId('alert-hit').count()).toBe(1);
  expect(await accessFaults(page)).toEqual([]);
  const mails = site.backend.mailbox.to(account.email).filter(({ subject }) => subject.includes(TITLE));
  expect(mails).toHaveLength(1);

  await page.getByTestId('alert-hit').click();
  await page.getByText('The timing is favourable').waitFor();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Back').click();
  await button(page, new RegExp(`^${TITLE}`)).waitFor();
  const { hits } = await ok(account.get('/inbox'));
  expect(hits).toMatchObject([{ read: true }]);
  expect(hits[0].deliveredVia.sort()).toEqual(['email', 'inbox']);
});
