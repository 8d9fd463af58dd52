import { defineConfig } from 'vitest/config';

// Races and row security under an ordinary owner need a real server, which TEST_DATABASE_URL names.
const needsPostgres = process.env.TEST_DATABASE_URL ? [] : ['**/*.pg.test.ts'];

export default defineConfig({
  test: {
    include: ['{domain,client,server}/test/**/*.test.ts'],
    exclude: needsPostgres,
    setupFiles: ['domain/test/seed.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
