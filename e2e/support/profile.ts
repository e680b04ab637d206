import type { Locator, Page } from 'playwright-core';
import { button, visible } from './steps';

export const textbox = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });

/** Today's eight tiles. */
export const tiles = (page: Page): Locator => visible(page.getByTestId(/^sphere-/));

interface TypedBirth {
  name: string;
  /** Day, month and year, as typed. */
  date: [string, string, string];
  /** Hour and minute, or null to choose "Time unknown". */
  time: [string, string] | null;
  place: string;
}

/** Types a town into the profile editor and takes the first suggestion. */
export async function choosePlace(page: Page, town: string): Promise<void> {
  await textbox(page, 'Birthplace').fill(town);
  await button(page, new RegExp(`^${town},`))
    .first()
    .click();
}

/** Fills in the English profile editor, without saving. */
export async function fillProfile(page: Page, { name, date, time, place }: TypedBirth): Promise<void> {
  const [Day, Month, Year] = date;
  const fields = { Name: name, Day, Month, Year, ...(time && { Hour: time[0], Minute: time[1] }) };
  for (const [label, text] of Object.entries(fields)) await textbox(page, label).fill(text);
  if (!time) await page.getByRole('switch', { name: 'Time unknown' }).click();
  await choosePlace(page, place);
}
