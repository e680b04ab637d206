import { NAMES } from '@astro/contract';
import { expect, test } from 'vitest';
import { accessFaults, answered, button, questions, setUpSite } from '../support';

const site = setUpSite();

test('Sphere detail: Finance shows its colour, the reason and the actions', async () => {
  const account = await site.newAccount({ zone: 'Asia/Kolkata' });
  const { body: outlook } = await account.get(`/profiles/${account.self.id}/outlook`);
  const finance = outlook.spheres.find(({ key }) => key === 'finance');

  const page = await site.open({ account });
  await button(page, /^Finance,/).click();
  await page.getByRole('heading', { name: 'Finance' }).waitFor();
  expect(await page.getByTestId('condition').innerText()).toBe(NAMES.en.conditions[finance.colour]);
  expect(await page.getByTestId('reason').innerText()).toBe(finance.reason);
  expect(finance.actions.length).toBeGreaterThan(0);
  expect(await page.getByTestId('action').allInnerTexts()).toEqual(finance.actions);
  expect(await page.getByRole('img', { name: /, (Favourable|Mixed|Careful)$/ }).count()).toBe(7);
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Ask about this').click();
  await answered(page);
  expect(await questions(page).innerText()).toContain(finance.question);
});
