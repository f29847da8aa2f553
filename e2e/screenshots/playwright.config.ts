import { defineConfig } from '@playwright/test';
import testConfig from '../playwright.config';
import { createWebServers } from '../web-servers';
import { API_URL, VIEWPORTS, WEB_URL } from './environment';

export default defineConfig({
  testMatch: 'capture-screens.ts',
  globalSetup: './global-setup.ts',
  outputDir: '../../screenshots/.results',
  reporter: 'dot',
  fullyParallel: true,
  workers: '75%',
  timeout: 60_000,
  use: {
    ...testConfig.use,
    baseURL: WEB_URL,
    viewport: VIEWPORTS.phone,
    timezoneId: 'America/Toronto',
  },
  webServer: createWebServers({
    apiUrl: API_URL,
    webUrl: WEB_URL,
    buildName: 'screenshots',
    hasDemoData: true,
  }),
});
