import { defineConfig } from '@playwright/test';
import { API_URL, findChromium, WEB_URL } from './environment';
import { createWebServers } from './web-servers';

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-CA',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: createWebServers({ apiUrl: API_URL, webUrl: WEB_URL, buildName: 'e2e' }),
});
