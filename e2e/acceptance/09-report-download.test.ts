import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';
import { colors } from '../../app/theme/colors';
import { button, setUpSite } from '../support';
import { addMatch, savedBy } from '../support/matches';

const site = setUpSite();

interface Box {
  left?: number;
  right?: number;
  top?: number;
  bottom?: number;
}

/** The share of a box's pixels that have nearly this colour. Its edges are fractions of the picture. */
function shareOf(picture: PNG, hex: string, { left = 0, right = 1, top = 0, bottom = 1 }: Box): number {
  const wanted = Buffer.from(hex.slice(1), 'hex');
  let [found, all] = [0, 0];
  for (let y = Math.ceil(top * picture.height); y < bottom * picture.height - 1; y++) {
    for (let x = Math.ceil(left * picture.width); x < right * picture.width - 1; x++, all++) {
      const at = 4 * (y * picture.width + x);
      if (wanted.every((value, channel) => Math.abs(value - picture.data[at + channel]) < 12)) found++;
    }
  }
  return found / all;
}

test('Report download: the PNG holds every column, and Share opens the share sheet', async () => {
  const account = await site.newAccount();
  const match = await addMatch(account, ['Rahul', 'Amit', 'Karthik', 'Dev']);
  const page = await site.open({ account, path: `/match/${match.id}` });

  const file = await savedBy(page, 'download');
  expect(file.suggestedFilename()).toBe('Match-report-Asha-Rahul-Amit-Karthik-Dev.png');
  await page.getByText('The report is saved as an image.').waitFor();

  // Each quarter holds a gold score at the top, and green alignments and amber cautions at the foot.
  const picture = PNG.sync.read(readFileSync(await file.path()));
  for (const column of [0, 1, 2, 3]) {
    const sides = { left: column / 4, right: (column + 1) / 4 };
    expect(shareOf(picture, colors.gold, { ...sides, top: 0.07, bottom: 0.16 })).toBeGreaterThan(0.002);
    expect(shareOf(picture, colors.green, { ...sides, top: 0.5 })).toBeGreaterThan(0.0002);
    expect(shareOf(picture, colors.amber, { ...sides, top: 0.5 })).toBeGreaterThan(0.0001);
  }
  // Nothing runs off an edge.
  for (const margin of [{ right: 0.02 }, { left: 0.98 }, { bottom: 0.01 }, { top: 0.99 }]) {
    expect(shareOf(picture, colors.page, margin)).toBe(1);
  }

  // Chromium on Linux has no share sheet, so one is put in its place.
  await page.evaluate(() => {
    const share = async ({ files: [{ name, type, size }] }) =>
      Object.assign(window, { shared: { name, type, size } });
    Object.assign(navigator, { canShare: () => true, share });
  });
  await button(page, 'Share').click();
  const shared = await (await page.waitForFunction(() => Reflect.get(window, 'shared'))).jsonValue();
  expect(shared).toMatchObject({ name: file.suggestedFilename(), type: 'image/png' });
  // Share captures the report anew, and two captures need not match byte for byte.
  expect(shared.size / readFileSync(await file.path()).length).toBeCloseTo(1, 1);
});
