import { expect, test } from 'vitest';
import {
  accessFaults,
  answered,
  answers,
  askInNewChat,
  button,
  followUps,
  questions,
  setUpSite,
} from '../support';

const site = setUpSite();

test('4. Follow-up chips', async () => {
  const page = await site.open({ account: await site.newAccount() });
  await askInNewChat(page, 'Should I accept the job offer?');

  expect((await answers(page).innerText()).length).toBeGreaterThan(100);
  const chips = await followUps(page).allInnerTexts();
  expect(chips.length).toBeGreaterThanOrEqual(1);
  expect(chips.length).toBeLessThanOrEqual(3);

  await page.getByText('Built-in', { exact: true }).waitFor();
  await button(page, 'Why this answer').click();
  expect(await page.getByTestId('evidence').getByRole('listitem').count()).toBeGreaterThanOrEqual(2);
  expect(await accessFaults(page)).toEqual([]);

  await followUps(page).first().click();
  await answered(page, 2);
  expect(await questions(page).allInnerTexts()).toEqual(['Should I accept the job offer?', chips[0]]);
});
