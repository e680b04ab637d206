import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['./vitest.setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      { extends: true, test: { name: 'unit', include: ['{packages,eval}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'api',
          include: ['backend/**/*.test.ts'],
          exclude: ['**/node_modules/**', '**/*.postgres.test.ts'],
        },
      },
      { extends: true, test: { name: 'browser', include: ['e2e/**/*.test.ts'], testTimeout: 120_000 } },
    ],
  },
});
