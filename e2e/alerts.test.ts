import { expect, test } from 'vitest';
import { ok } from '../backend/test/harness';
import { arrangePurchaseWindow, button, setHidden, setUpSite, textbox, textsIn } from './support';

const site = setUpSite();

test('a custom alert shows its sphere, survives a failed save, and can be paused and deleted', async () => {
  const account = await site.newAccount();
  const page = await site.open({ account, path: '/alerts' });
  const rules = async () => (await ok(account.get('/alerts'))).alerts;
  const customText = '<b>Asking for a promotion</b>';

  await button(page, 'Add alert').click();
  await page.getByRole('radio', { name: 'Something else' }).click();
  await button(page, 'Save').click();
  await page.getByText(textsIn().fieldErrors.required).waitFor();
  await textbox(page, 'Your plan').fill(customText);
  await page.getByText('Matched sphere: Career').waitFor();

  await page.getByRole('switch', { name: 'Stop on a date' }).click();
  await textbox(page, 'Year').fill('2001');
  await page.getByText('This date has passed.').waitFor();
  await page.getByRole('switch', { name: 'Stop on a date' }).click();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  const json = { error: { code: 'internal', message: '' } };
  await page.route('**/api/alerts', (route) => route.fulfill({ status: 500, json }), { times: 1 });
  await button(page, 'Save').click();
  await page.getByText('Something went wrong on our side').waitFor();
  await button(page, 'Save').click();

  await page.getByRole('switch', { name: customText }).click();
  await expect
    .poll(rules, { timeout: 10_000 })
    .toMatchObject([{ customText, topic: 'career', active: false, endsOn: null }]);
  await button(page, /^<b>Asking/).click();
  await button(page, 'Delete alert').click();
  await button(page, 'Delete').click();
  await button(page, 'Add alert').waitFor();
  expect(await rules()).toEqual([]);
});

test('a push is collected from the backend and raised, and a click opens its hit', async () => {
  const account = await site.newAccount();
  await arrangePurchaseWindow(account);
  const page = await site.open({ account, path: '/alerts' });
  // A headless browser can neither prompt nor show a notification.
  await page.addInitScript(`window.Notification = class {
    static permission = 'default';
    static requestPermission = async () => (this.permission = 'granted');
    constructor(title) { this.title = title; window.raised = this; }
    close() {}
  }`);
  await page.reload();

  await button(page, 'Add alert').click();
  await page.getByRole('radio', { name: 'Major purchase' }).click();
  await page.getByRole('switch', { name: 'Push' }).click();
  await button(page, 'Continue').click();
  await page.getByRole('switch', { name: 'Push', checked: true }).waitFor();
  await button(page, 'Save').click();
  await page.getByTestId('alert-rule').waitFor();

  await site.backend.runAlerts();
  await setHidden(page, true);
  await setHidden(page, false);
  await page.waitForFunction(() => 'raised' in window);
  expect(await page.evaluate('raised.title')).toBe('A window for a major purchase');
  await page.evaluate('raised.onclick()');
  await page.getByText('The timing is favourable').waitFor();
});
