import { defineConfig } from '@playwright/test';
import { API_PORT, API_URL, findChromium, WEB_PORT, WEB_URL } from './environment';

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-CA',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: 'node --import @swc-node/register/esm-register test/support/serve.ts',
      cwd: '../server',
      env: { PORT: String(API_PORT), WEB_APP_URL: WEB_URL },
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    {
      // The production entry point, built and served as it is deployed. `--clear` discards Metro's
      // cache, which can hold the EXPO_PUBLIC_API_URL that an earlier build inlined.
      command: `npx expo export --clear --platform web --output-dir dist/e2e && npx sirv dist/e2e --single --quiet --port ${WEB_PORT}`,
      cwd: '../mobile',
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: WEB_URL,
      timeout: 600_000,
    },
  ],
});
