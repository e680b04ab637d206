// Builds the backend's bundle and the web app, each only when its sources have changed.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { build } from 'esbuild';
import { EXPO_ENV, ROOT, run } from './run.mjs';

const NOT_SOURCE =
  /^(node_modules|dist|test|ios|android|expo-env\.d\.ts|\..*|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

/**
 * @param {string} folder
 * @returns {string[]}
 */
function sourcesIn(folder) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : join(folder, entry.name),
    );
}

/**
 * @param {string} output
 * @param {string[]} folders
 * @param {() => unknown} make
 */
async function buildIfStale(output, folders, make) {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...['scripts', ...folders].flatMap(sourcesIn)].sort()) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  const digest = hash.digest('hex');
  const stamp = join(ROOT, '.cache', `${output.replace('/', '-')}.sha256`);
  if (existsSync(join(ROOT, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  console.error(`Building ${output}…`);
  rmSync(stamp, { force: true });
  await make();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}

await buildIfStale('backend/dist', ['backend/src', 'packages'], () =>
  build({
    absWorkingDir: ROOT,
    entryPoints: ['backend/src/cli.ts'],
    outfile: 'backend/dist/cli.js',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    charset: 'utf8',
    // PGlite loads its WebAssembly from beside its own files; pg-native is an option of pg that we do not use.
    external: ['@electric-sql/pglite', 'pg-native'],
    // The CommonJS packages in the bundle need a `require` for Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  }),
);

await buildIfStale('app/dist', ['app', 'packages/contract'], () =>
  // Its output goes to stderr, because the stdout of `npm pack` is the file's name.
  run('npm', ['run', '--silent', 'build:web', '--workspace=app'], { env: EXPO_ENV, stdio: ['ignore', 2, 2] }),
);
