import { expect, test } from 'vitest';
import {
  answered,
  askInNewChat,
  button,
  composer,
  openTab,
  readyForOffline,
  setUpSite,
  threadRows,
} from '../support';

const now = '2027-03-10T04:00:00Z';
const site = setUpSite({ now });

test('11. Offline reading', async () => {
  const page = await site.open({ account: await site.newAccount(), now, serviceWorkers: 'allow' });
  const headline = await page.getByTestId('headline').innerText();
  await askInNewChat(page, 'When will I marry?');
  await readyForOffline(page, { serviceWorker: true });

  await page.context().setOffline(true);
  await page.goto('/');
  await page.getByText('Showing the outlook from 10 March 2027').waitFor();
  expect(await page.getByTestId('headline').innerText()).toBe(headline);
  expect(await page.getByTestId(/^sphere-/).count()).toBe(8);

  await openTab(page, 'Ask');
  await page.getByText('You are offline').waitFor();
  expect(await button(page, 'New question').isDisabled()).toBe(true);
  await threadRows(page).getByText('When will I marry?').click();
  await answered(page);
  expect(await composer(page).isDisabled()).toBe(true);

  await page.context().setOffline(false);
  await composer(page).fill('Back online');
  expect(await button(page, 'Send').isEnabled()).toBe(true);

  const cached = await page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => url);
  });
  expect(cached.join()).toContain('Manrope');
  expect(cached.join()).not.toMatch(/NotoSans(SC|JP)|\/api\//);
});
