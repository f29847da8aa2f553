import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The API on a temporary database, and the web build. `buildName` is its directory in `dist/`. */
export function createWebServers({ apiUrl, webUrl, buildName, hasDemoData = false }) {
  const outputDirectory = `dist/${buildName}`;
  // Metro's cache holds the inlined EXPO_PUBLIC_API_URL, so each API port needs its own.
  const cacheDirectory = join(tmpdir(), `baylight-metro-${new URL(apiUrl).port}`);
  mkdirSync(cacheDirectory, { recursive: true });
  return [
    {
      command: `node --import @swc-node/register/esm-register test/support/serve.ts ${hasDemoData ? '--demo-data' : ''}`,
      cwd: fileURLToPath(new URL('../server', import.meta.url)),
      env: { PORT: new URL(apiUrl).port, WEB_APP_URL: webUrl },
      url: `${apiUrl}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM' as const, timeout: 20_000 },
    },
    {
      // The production entry point, built and served as it is deployed.
      command: `npx expo export --platform web --output-dir ${outputDirectory} && gzip -5 --keep --recursive ${outputDirectory} && npx sirv ${outputDirectory} --gzip --single --quiet --port ${new URL(webUrl).port}`,
      cwd: fileURLToPath(new URL('../mobile', import.meta.url)),
      env: {
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        TMPDIR: cacheDirectory,
      },
      url: webUrl,
      timeout: 600_000,
    },
  ];
}
