import { fileURLToPath } from 'node:url';

// This file and the release bundle, dist/cli.js, both lie one folder below backend/, so the paths hold in each.
const fromBackend = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const PATHS = {
  data: fromBackend('data'),
  migrations: fromBackend('migrations'),
  web: fromBackend('../app/dist'),
  manifest: fromBackend('../package.json'),
};
