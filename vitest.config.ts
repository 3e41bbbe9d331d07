import path from 'node:path';
import { defineConfig } from 'vitest/config';

process.loadEnvFile(path.join(import.meta.dirname, 'dev/defaults.env'));

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'frontend/src') } },
  test: {
    include: ['{core,backend,frontend,dev,test}/**/*.test.ts'],
    globalSetup: 'test/support/check-database.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
