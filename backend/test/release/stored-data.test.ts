import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import journal from '../../migrations/meta/_journal.json';
import { ask } from '../asking';
import { apiClient, ok } from '../client';
import { freshDatabase, freshEmbedded } from '../database';
import { startBackend } from '../harness';
import { readEverything } from './everything';

// A version of the stored data is named after its last migration. Never edit or delete one that was released.
const FIXTURES = join(import.meta.dirname, '../fixtures/stored');
const VERSIONS = readdirSync(FIXTURES).flatMap((file) => file.match(/^.+(?=\.sql$)/) ?? []);
const read = (file: string) => readFileSync(join(FIXTURES, file), 'utf8');

async function load({ env }, dump: string) {
  const script = `drop schema if exists public, drizzle cascade; create schema public; ${dump}`;
  if (env.DATABASE_URL) {
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    await client.query(script).finally(() => client.end());
  } else {
    const client = await PGlite.create(join(env.DATA_DIR, 'database'));
    await client.exec(script).finally(() => client.close());
  }
}

/** Leaves out what is worded on reading, which a later release may word better. */
const storedPart = ({ charts, matches, hits, ...rest }) => ({
  ...rest,
  charts: charts.map(({ yogas, ...chart }) => ({ ...chart, yogas: yogas.map(({ key }) => key) })),
  matches: matches.map(({ results, ...match }) => ({
    ...match,
    points: results.map(({ points }) => points),
  })),
  hits: hits.map(({ title, text, ...hit }) => hit),
});

test('the current version has a fixture', () => {
  expect(VERSIONS).toContain(journal.entries.at(-1).tag);
});

test.each(VERSIONS)('what %s stored opens whole, and takes new questions', async (version) => {
  const { now, headers, records } = JSON.parse(read(`${version}.json`));
  const database = await freshDatabase();
  await load(database, read(`${version}.sql`));
  const backend = await startBackend({ database, now });
  onTestFinished(() => backend.stop().then(database.remove));
  const account = apiClient(backend.apiUrl, headers);

  expect(storedPart(await readEverything(account))).toMatchObject(storedPart(records));

  const { id: threadId, profileId } = records.threads[0];
  expect((await ok(account.get(`/profiles/${profileId}/outlook`))).spheres).toHaveLength(8);
  expect((await ask(account, { threadId, profileId })).done).toMatchObject({ saved: true });
});

test("the embedded folder is in the released format: another needs a migration of users' folders", async () => {
  const database = await freshEmbedded();
  onTestFinished(database.remove);
  expect(readFileSync(join(database.env.DATA_DIR, 'database/PG_VERSION'), 'utf8').trim()).toBe('19');
});
