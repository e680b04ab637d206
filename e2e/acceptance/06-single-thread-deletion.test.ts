import { expect, test } from 'vitest';
import { accessFaults, askInNewChat, button, setUpSite, storedOn, threadRows } from '../support';

const site = setUpSite();

test('6. Single thread deletion', async () => {
  const page = await site.open({ account: await site.newAccount() });
  for (const question of ['When will I marry?', 'Should I buy a zeppelin?']) {
    await askInNewChat(page, question);
    await button(page, 'Back').click();
  }
  await threadRows(page).nth(1).waitFor();
  expect(await accessFaults(page)).toEqual([]);

  const row = await threadRows(page).filter({ hasText: 'zeppelin' }).boundingBox();
  await page.mouse.move(row.x + 250, row.y + row.height / 2);
  await page.mouse.down();
  await page.mouse.move(row.x + 60, row.y + row.height / 2, { steps: 12 });
  await page.mouse.up();
  await button(page.getByRole('dialog'), 'Delete').click();

  const remaining = [expect.stringContaining('When will I marry?')];
  await expect.poll(() => threadRows(page).allInnerTexts(), { timeout: 10_000 }).toEqual(remaining);
  await expect.poll(async () => JSON.stringify(await storedOn(page))).not.toContain('zeppelin');
  await page.reload();
  await threadRows(page).first().waitFor();
  expect(await threadRows(page).allInnerTexts()).toEqual(remaining);
  expect(await site.backend.tablesHolding('zeppelin')).toEqual([]);
});
