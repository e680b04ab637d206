import { defineConfig } from 'vitest/config';

// The API tests again, on PostgreSQL, with those that only make sense there.
export default defineConfig({
  test: {
    name: 'postgres',
    include: ['backend/**/*.test.ts'],
    globalSetup: ['./backend/test/postgres-setup.ts'],
    setupFiles: ['./vitest.setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
