import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { openContext } from '../src/context';
import { readSettings } from '../src/settings';

export interface TestDatabase {
  /** The setting that names it. */
  env: { DATA_DIR: string } | { DATABASE_URL: string };
  remove: () => Promise<void>;
}

const inBackend = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** Making an embedded database takes seconds, so one is made for each version of the tables, and then copied. */
async function embeddedTemplate(): Promise<string> {
  const sources = ['migrations/meta/_journal.json', 'src/jobs/queues.ts', 'package.json'];
  const version = createHash('sha256')
    .update(sources.map((path) => readFileSync(inBackend(path))).join())
    .digest('hex');
  const template = inBackend(`.cache/database-${version.slice(0, 12)}`);
  if (existsSync(template)) return template;

  await mkdir(inBackend('.cache'), { recursive: true });
  const draft = await mkdtemp(`${template}-`);
  await (await openContext(readSettings({ DATA_DIR: draft }))).close();
  // The rename fails when another test file got there first.
  await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  return template;
}

export async function freshEmbedded(): Promise<TestDatabase> {
  const folder = await mkdtemp(join(tmpdir(), 'astrology-guidance-'));
  await cp(await embeddedTemplate(), folder, { recursive: true });
  return { env: { DATA_DIR: folder }, remove: () => rm(folder, { recursive: true, force: true }) };
}

export async function freshPostgres(serverUrl: string): Promise<TestDatabase> {
  const run = async (statement: string) => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { env: { DATABASE_URL: url.href }, remove: () => run(`drop database ${name} with (force)`) };
}

/** An empty database: on the PostgreSQL of `TEST_DATABASE_URL` when that is set, or else embedded. */
export function freshDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl ? freshPostgres(serverUrl) : freshEmbedded();
}
