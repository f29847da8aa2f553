// Long, because a shared CI host can run ten times slower for minutes. No test measures a duration.
export const TEST_TIMEOUT_MS = 180_000;
export const WAIT_OPTIONS = { timeout: 60_000, interval: 20 };

/** For a test that sends hundreds of generated requests, or a hook that builds or loads data. */
export const BULK_TEST_TIMEOUT_MS = 600_000;
