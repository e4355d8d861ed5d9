import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // An API test runs at most two instances, or 31 connections. PostgreSQL's default limit is 100.
    maxWorkers: 3,
    // Importing the server again for each file would double the CPU time. No test mocks a module.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{backend,contracts}/src/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'api',
          include: ['test/api/**/*.test.ts'],
          globalSetup: 'test/api/globalSetup.ts',
        },
      },
      { extends: true, test: { name: 'bundles', include: ['test/bundles/*.test.ts'] } },
    ],
    coverage: {
      include: ['backend/src/policies/*.ts'],
      reporter: ['text'],
      thresholds: { 100: true },
    },
  },
});
