import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// A zone far from UTC and off the hour exposes any use of the machine's own zone.
process.env.TZ = 'Pacific/Chatham';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    // Each worker opens connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      {
        extends: true,
        test: {
          name: 'rules',
          include: ['{core,src,scripts,dev/sample,test/sync}/**/*.test.ts'],
          setupFiles: ['core/test/seedProperties.ts'],
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{server,test/reports,test/simulation}/**/*.test.ts'],
          globalSetup: ['server/test/support/build.ts'],
          setupFiles: ['core/test/seedProperties.ts'],
          server: { deps: { external: [/server\/\.cache\//] } },
          testTimeout: 90_000,
          hookTimeout: 90_000,
        },
      },
    ],
  },
});
