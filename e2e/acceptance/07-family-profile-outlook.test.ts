import { expect, test } from 'vitest';
import { button, fillProfile, setUpSite } from '../support';

const site = setUpSite();

test("Family profile outlook: switching to a parent shows that profile's own outlook", async () => {
  const account = await site.newAccount({ zone: 'Asia/Kolkata' });
  const page = await site.open({ account });
  await button(page, 'Add a profile').click();
  await page.getByRole('radio', { name: 'Parent' }).click();
  await fillProfile(page, { name: 'Amma', date: ['3', '11', '1958'], time: ['21', '10'], place: 'Madurai' });
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Amma', checked: true }).waitFor();

  const shown = [];
  for (const { id, name } of (await account.get('/profiles')).body.profiles) {
    const { body: outlook } = await account.get(`/profiles/${id}/outlook`);
    await page.getByRole('radio', { name }).click();
    for (const question of outlook.mindQuestions) await button(page, question).waitFor();
    expect(await page.getByTestId('headline').innerText()).toBe(outlook.headline);
    expect(await page.getByTestId('theme').innerText()).toContain(outlook.theme.text);
    shown.push((await page.getByTestId('transit').allInnerTexts()).join());
  }
  expect(new Set(shown).size).toBe(2);
  expect(await page.getByRole('status').innerText()).toContain('Amma');
});
