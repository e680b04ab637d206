import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { StartError } from '../errors';
import type { Log } from '../log';
import { PATHS } from '../paths';
import type { Database } from './types';

/** Any number that every process agrees on. */
const MIGRATION_LOCK = 19_900_517;

async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch(({ code, message }: NodeJS.ErrnoException) => {
    throw new StartError(`The database of the setting DATABASE_URL cannot be reached: ${message || code}.`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({ client }), { migrationsFolder: PATHS.migrations });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}

/** A pool that outlives a restart of the server. */
function createPool(connectionString: string, log: Log): pg.Pool {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000, keepAlive: true });
  const inUse = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => inUse.add(client));
  pool.on('release', (_error, client) => inUse.delete(client));
  // An error event with no listener would end the process. The pool listens only while a connection is idle.
  pool.on('error', (err) => log.warn({ err }, 'lost a database connection'));
  pool.on('connect', (client) =>
    client.on('error', () =>
      setImmediate(() => {
        // Drizzle never releases a connection whose `begin` failed, which would shrink the pool for good.
        if (!inUse.has(client)) return;
        client.release(true);
        client.release = () => {};
      }),
    ),
  );
  return pool;
}

export async function openPostgres(connectionString: string, log: Log): Promise<Database> {
  const pool = createPool(connectionString, log);
  await migrateAlone(pool).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });
  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    forJobs: { db: { executeSql: (text, values) => pool.query(text, values) } },
    close: () => pool.end(),
  };
}
