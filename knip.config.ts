import type { KnipConfig } from 'knip';

export default {
  // Workspaces export every file, so an export is unused only if no other workspace imports it.
  includeEntryExports: true,
  ignoreExportsUsedInFile: true,
  workspaces: {
    '.': {
      entry: ['benchmarks/*.benchmark.ts', 'e2e/support/globalSetup.ts'],
      playwright: { config: 'e2e/*.config.ts' },
      includeEntryExports: false,
    },
    server: { entry: ['src/**/*Entry.mjs'] },
  },
} satisfies KnipConfig;
