// Replaces all migrations with one, made from the schema. Only for use before the first release: a database
// that ran the old ones cannot run the new one. After it, `npm run db:generate` adds a migration.
import { execSync } from 'node:child_process';
import { appendFileSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { PATHS } from '../src/paths';

rmSync(PATHS.migrations, { recursive: true, force: true });
execSync('npm run db:generate -- --name tables', { stdio: 'inherit' });

const custom = readFileSync(new URL('../src/db/schema/custom.sql', import.meta.url), 'utf8');
appendFileSync(join(PATHS.migrations, '0000_tables.sql'), `--> statement-breakpoint\n${custom}`);
