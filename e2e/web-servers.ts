import { fileURLToPath } from 'node:url';

/** The API on a temporary database, and the web build. `buildName` is its directory in `dist/`. */
export function createWebServers({ apiUrl, webUrl, buildName, hasDemoData = false }) {
  const outputDirectory = `dist/${buildName}`;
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
      // The production entry point, built and served as it is deployed. `--clear` discards Metro's
      // cache, which can hold the EXPO_PUBLIC_API_URL that an earlier build inlined.
      command: `npx expo export --clear --platform web --output-dir ${outputDirectory} && npx sirv ${outputDirectory} --single --quiet --port ${new URL(webUrl).port}`,
      cwd: fileURLToPath(new URL('../mobile', import.meta.url)),
      env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: webUrl,
      timeout: 600_000,
    },
  ];
}
