// Draws the icon, the splash mark and the favicon from assets/mark.svg: npx tsx app/scripts/icons.mts
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from 'playwright-core';
import { colors } from '../theme/colors';

const ASSETS = join(import.meta.dirname, '../assets');
const SKY = `radial-gradient(circle at 25% 15%, ${colors.violet}80, transparent 75%), ${colors.page}`;

// `share` is the mark's part of the side. Android may crop all but the middle 61% of an adaptive icon.
const PICTURES = [
  { file: 'icon.png', side: 1024, share: 0.7, ground: `background: ${SKY}` },
  { file: 'mark.png', side: 1024, share: 0.5, ground: '' },
  { file: 'favicon.png', side: 96, share: 0.86, ground: `background: ${colors.page}; border-radius: 22%` },
];

const mark = readFileSync(join(ASSETS, 'mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
for (const { file, side, share, ground } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(
    `<div style="position: fixed; inset: 0; padding: ${(side * (1 - share)) / 2}px; ${ground}">${mark}</div>`,
  );
  await page.screenshot({ path: join(ASSETS, file), omitBackground: true });
}
await browser.close();
