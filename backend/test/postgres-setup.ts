import { startPostgres } from './postgres';

/** Gives the whole run one PostgreSQL, unless `TEST_DATABASE_URL` already names one. */
export default async function setUp() {
  if (process.env.TEST_DATABASE_URL) return;
  const postgres = await startPostgres();
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.remove;
}
