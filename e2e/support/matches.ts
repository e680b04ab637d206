import type { Match } from '@astro/contract';
import type { Page } from 'playwright-core';
import { ok, type Account } from '../../backend/test/harness';
import { button, textsIn } from './steps';

const BIRTHS = [
  { birthDate: '1988-11-02', birthTime: '14:10', place: 'Pune' },
  { birthDate: '1991-02-23', birthTime: '22:35', place: 'Jaipur' },
  { birthDate: '1989-07-09', birthTime: '03:20', place: 'Madurai' },
  { birthDate: '1992-09-30', birthTime: null, timeUnknown: true, place: 'Kolkata' },
];

/** Up to four profiles with these names and different charts. The fourth has no birth time. */
export async function addPartners(account: Account, names: string[]): Promise<string[]> {
  const ids = [];
  for (const [at, name] of names.entries()) {
    ids.push((await account.addProfile({ name, relation: 'partner', ...BIRTHS[at] })).id);
  }
  return ids;
}

export async function addMatch(account: Account & { self: { id: string } }, names: string[]): Promise<Match> {
  const partnerIds = await addPartners(account, names);
  return ok(account.post('/matches', { baseProfileId: account.self.id, partnerIds }));
}

/** Presses Download or Share on the open report, and gives what the browser saves. */
export async function savedBy(page: Page, action: 'download' | 'share') {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, textsIn().match[action]).click(),
  ]);
  return file;
}
