import { expect, test } from 'vitest';
import { askInNewChat, button, openTab, setUpSite, storedOn, threadRows } from '../support';

const site = setUpSite();

test('5. Saving off', async () => {
  const page = await site.open({ account: await site.newAccount() });
  await button(page, 'Settings').click();
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Save conversations' }).click();
  await saved;
  await button(page, 'Back').click();

  await askInNewChat(page, 'Should I take the zeppelin job?');
  await page.getByRole('banner').getByText('Not saved').waitFor();
  await button(page, 'Back').click();
  expect(await threadRows(page).innerText()).toContain('Not saved');
  expect(JSON.stringify(await storedOn(page))).not.toContain('zeppelin');

  await page.goto('/');
  await openTab(page, 'Ask');
  await page.getByText('No questions yet').waitFor();
  expect(await site.backend.tablesHolding('zeppelin')).toEqual([]);
});
