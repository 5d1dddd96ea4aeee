import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The sync simulation drives the app's own sync code, which uses the app's alias.
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    include: ['{packages,dev,apps/server,apps/console}/**/*.test.ts'],
    // Each worker runs a server, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(8, Math.max(1, availableParallelism() - 1)),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
