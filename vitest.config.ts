import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Races and row security under an ordinary owner need a real server, which TEST_DATABASE_URL names.
// Tests that need any other program are among these too, so that the rest need only Node.
const NEEDS_POSTGRES = process.env.TEST_DATABASE_URL ? [] : ['**/*.pg.test.ts'];
const MOCKS_A_MODULE = ['server/test/admin/invites.test.ts', 'server/test/photos/folder-store.test.ts'];

export default defineConfig({
  test: {
    setupFiles: ['domain/test/seed.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['{domain,client,server}/test/**/*.test.ts', 'mobile/test/{outbox,notices}/*.test.ts'],
          exclude: [...NEEDS_POSTGRES, ...MOCKS_A_MODULE],
          // Files in one worker share their imports and the embedded database's first start, which take seconds.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: MOCKS_A_MODULE } },
    ],
  },
});
