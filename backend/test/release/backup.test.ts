import { cp, rm } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../client';
import { freshEmbedded } from '../database';
import { startBackend } from '../harness';
import { furnishedAccount } from '../seed';
import { readEverything } from './everything';

test('a copy of the stopped embedded folder opens with all that was in it', async () => {
  const [database, now] = [await freshEmbedded(), '2027-01-06T09:00:00Z'];
  const original = await startBackend({ database, now });
  const { account } = await furnishedAccount(original);
  const before = await readEverything(account);
  await original.stop();

  const copy = `${database.env.DATA_DIR}-copy`;
  await cp(database.env.DATA_DIR, copy, { recursive: true });
  await database.remove();
  await cp(copy, database.env.DATA_DIR, { recursive: true });
  await rm(copy, { recursive: true });

  const restored = await startBackend({ database, now });
  onTestFinished(() => restored.stop().then(database.remove));
  expect(await readEverything(apiClient(restored.apiUrl, account.headers))).toEqual(before);
});
