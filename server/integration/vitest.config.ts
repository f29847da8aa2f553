import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['integration/*.test.ts'],
    globalSetup: './test/support/global-setup.ts',
    // A file runs up to two server processes, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
