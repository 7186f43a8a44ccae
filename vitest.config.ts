import { defineConfig } from 'vitest/config';

const timeouts = { testTimeout: 120_000, hookTimeout: 180_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: { name: 'unit', include: ['{packages,content}/**/__tests__/*.test.ts'], ...timeouts },
      },
      {
        test: {
          name: 'server',
          include: ['{server,dev/server}/**/__tests__/*.test.ts'],
          // Each file has its own server and database, so files can share their imports.
          isolate: false,
          globalSetup: 'dev/server/testing/globalSetup.ts',
          ...timeouts,
        },
      },
    ],
  },
});
