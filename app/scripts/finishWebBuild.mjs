// Run on the folder that `expo export` wrote: adds the service worker that opens the app offline, and compressed copies.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: node finishWebBuild.mjs <folder>');

const { warnings } = await generateSW({
  globDirectory: folder,
  swDest: join(folder, 'sw.js'),
  // Expo puts fonts under a path that holds "node_modules", which is passed over by default.
  globIgnores: [],
  globPatterns: ['index.html', '_expo/**/*.{js,css}', '**/{Manrope,NotoSerif,Feather}*.ttf', '*.ico'],
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  maximumFileSizeToCacheInBytes: 10_000_000,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api(\/|$)/],
  // The fonts of other scripts, some of them megabytes, are kept once a text has needed them.
  runtimeCaching: [
    {
      urlPattern: /\/assets\/.+\.(ttf|png)$/,
      handler: 'CacheFirst',
      options: { cacheName: 'assets', expiration: { maxEntries: 40 } },
    },
  ],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

// The highest quality would add a quarter of a minute to every build.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const files = await readdir(folder, { recursive: true });
await Promise.all(
  files
    .filter((file) => /\.(js|css|html|json|svg)$|(Manrope|NotoSerif|Feather)[^/]*\.ttf$/.test(file))
    .map(async (file) => {
      const path = join(folder, file);
      const content = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content, BROTLI));
      await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
);
