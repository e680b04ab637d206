import { expect, test } from 'vitest';
import { ok } from '../../backend/test/harness';
import { accessFaults, answered, button, openTab, sendQuestion, setUpSite } from '../support';
import { addPartners } from '../support/matches';

const site = setUpSite();
const NAMES = ['Rahul', 'Amit', 'Karthik'];

test('Multi-partner match: three columns side by side, and a chat tied to the match', async () => {
  const account = await site.newAccount();
  await addPartners(account, NAMES);
  const page = await site.open({ account, viewport: { width: 360, height: 740 } });

  await openTab(page, 'Match');
  await page.getByText('No matches yet').waitFor();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'New match').click();
  for (const name of NAMES) await page.getByRole('checkbox', { name }).click();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Compare').click();

  const columns = page.getByTestId('match-column');
  await columns.first().waitFor();
  const [match] = (await ok(account.get('/matches'))).matches;
  expect(await columns.allInnerTexts()).toEqual(
    match.results.map(({ score, points }, at) => `${score}\n${NAMES[at]}\n${points} of 36`),
  );
  for (const { score } of match.results)
    expect(score).toSatisfy((value: number) => value >= 0 && value <= 100);

  // Side by side on the narrow phone, with each of the eight factors' bars under its own column.
  const heads = await Promise.all((await columns.all()).map((column) => column.boundingBox()));
  expect(new Set(heads.map(({ y }) => y)).size).toBe(1);
  expect(heads[2].x + heads[2].width).toBeLessThan(360);
  const factors = await page.getByTestId('match-factor').all();
  expect(factors).toHaveLength(8);
  for (const factor of factors) {
    const bars = await Promise.all((await factor.getByRole('img').all()).map((bar) => bar.boundingBox()));
    expect(bars.map(({ x }) => Math.round(x))).toEqual(heads.map(({ x }) => Math.round(x)));
    expect(new Set(bars.map(({ y }) => y)).size).toBe(1);
  }
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Ask about this match').click();
  await sendQuestion(page, 'Is Rahul better than Amit?');
  await answered(page);
  expect((await ok(account.get('/threads'))).threads).toMatchObject([{ matchId: match.id }]);
});
