// Records what this version stores, for later releases to open: `npx tsx backend/test/release/record-stored-data.ts`.
import { writeFileSync } from 'node:fs';
import journal from '../../migrations/meta/_journal.json';
import { ask } from '../asking';
import { ok } from '../client';
import { freshPostgres } from '../database';
import { startBackend } from '../harness';
import { postgresTool, startPostgres } from '../postgres';
import { furnishedAccount } from '../seed';
import { readEverything } from './everything';

const now = '2027-01-06T09:00:00Z';
const postgres = await startPostgres();
const database = await freshPostgres(postgres.url);
const backend = await startBackend({ database, now });

const { account, self, match } = await furnishedAccount(backend, { email: 'asha@example.org' });
const amma = await account.addProfile({
  name: 'அம்மா',
  relation: 'parent',
  birthDate: '1962-02-01',
  birthTime: null,
  timeUnknown: true,
});
await ask(account, { profileId: self.id, matchId: match.id, text: 'Are we a good match?' });
await ok(
  account.post('/alerts', {
    profileId: amma.id,
    goal: 'custom',
    customText: 'Moving house',
    channels: ['email'],
    endsOn: '2027-12-31',
  }),
);
await ok(account.get(`/profiles/${self.id}/outlook`));
await backend.runAlerts();
const records = await readEverything(account);
await backend.stop();

// The job queue holds none of the product's state, and makes its own tables.
const dump = await postgresTool(
  'pg_dump',
  '--inserts',
  '--no-owner',
  '--exclude-schema=pgboss',
  database.env.DATABASE_URL,
);
await postgres.remove();

const fixture = (ending: string) =>
  new URL(`../fixtures/stored/${journal.entries.at(-1).tag}.${ending}`, import.meta.url);
writeFileSync(fixture('sql'), dump.replace(/^(--|\\).*\n/gm, ''));
writeFileSync(fixture('json'), `${JSON.stringify({ now, headers: account.headers, records }, null, 1)}\n`);
