import { availableParallelism } from 'node:os';
import path from 'node:path';
import { defineConfig } from 'vitest/config';

process.loadEnvFile(path.join(import.meta.dirname, 'dev/defaults.env'));

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'frontend/src') } },
  test: {
    include: ['{core,backend,frontend,dev,test}/**/*.test.ts'],
    globalSetup: 'test/support/check-database.ts',
    // Most of these wait on PostgreSQL or a socket, so no core is held back for the runner.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
