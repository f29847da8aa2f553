import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { TEST_TIMEOUT_MS, WAIT_OPTIONS } from './test/support/timeouts.js';

export default defineConfig({
  test: {
    include: ['{src,test}/**/*.test.ts'],
    globalSetup: './test/support/global-setup.ts',
    // Neither UTC nor the zone of any test location, so that a dependency on it fails a test.
    env: { TZ: 'Asia/Tokyo' },
    // Each worker opens up to 32 connections, and PostgreSQL allows 100 by default. `npm test` also
    // runs the servers of the app and browser tests, whose few clients use only part of their pools.
    maxWorkers: Math.min(2, Math.ceil(availableParallelism() / 2)),
    // A worker imports the application once, and its consecutive files reuse one server.
    isolate: false,
    restoreMocks: true,
    testTimeout: TEST_TIMEOUT_MS,
    hookTimeout: TEST_TIMEOUT_MS,
    expect: { poll: WAIT_OPTIONS },
  },
});
