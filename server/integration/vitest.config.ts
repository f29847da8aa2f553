import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['integration/*.test.ts'],
    globalSetup: fileURLToPath(new URL('../test/support/global-setup.ts', import.meta.url)),
    // A file runs up to two server processes, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
