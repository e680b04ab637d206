import type { Log } from '../log';
import type { Settings } from '../settings';
import type { Database } from './types';

export type { Database, Db } from './types';

/** Opens and migrates the database. Only the driver in use is loaded. */
export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings, log: Log): Promise<Database> {
  return DATABASE_URL
    ? (await import('./postgres')).openPostgres(DATABASE_URL, log)
    : (await import('./embedded')).openEmbedded(DATA_DIR);
}
