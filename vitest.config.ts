import { defineConfig } from 'vitest/config';

const timeouts = { testTimeout: 120_000, hookTimeout: 180_000 };
const databaseOptions = { ...timeouts, globalSetup: 'dev/server/testing/globalSetup.ts' };

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      // No test mocks a module, so files can share their imports.
      {
        test: {
          name: 'unit',
          include: ['{packages,content}/**/__tests__/*.test.ts'],
          isolate: false,
          ...timeouts,
        },
      },
      {
        test: {
          name: 'server',
          include: ['{server,dev/server}/**/__tests__/*.test.ts'],
          isolate: false,
          ...databaseOptions,
        },
      },
      { test: { name: 'cluster', include: ['e2e/cluster/*.test.ts'], ...databaseOptions } },
    ],
  },
});
