import { cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, TextInput } from 'react-native';
import { App } from '@/app';
import { createAppRuntime } from '@/context/app-runtime';
import { FakePushGateway } from '../../dev/fake-push-gateway';
import { createDocumentGateway } from './document-gateway';
import { createLocationGateway } from './location-gateway';
import { createPhotoGateway } from './photo-gateway';
import { createScannerGateway } from './scanner-gateway';
import { TestNetwork } from './test-network';

/** The real server, in the form that the server's test factories take. */
export const server = { url: process.env.TEST_API_URL };

export const CACHE_VERSION = 'test';

const runtimes = [];

// The preset's mock lacks this DOM method. 2 (preceding) orders a form's inputs by mount time.
TextInput.prototype.compareDocumentPosition = () => 2;

/** Ends the app as the system would: its timers stop, and only stored data remains. */
export async function terminateApp() {
  await cleanupAsync();
  for (const runtime of runtimes.splice(0)) {
    runtime.offlineStorage.close();
    runtime.queryClient.clear();
  }
}

afterEach(terminateApp);

function createTokenStorage(account) {
  const session = account && { token: account.token, userId: account.user.id };
  let storedValue = session ? JSON.stringify({ state: { session }, version: 1 }) : null;
  return {
    getItem: async () => storedValue,
    setItem: async (_key, value) => void (storedValue = value),
    removeItem: async () => void (storedValue = null),
  };
}

/**
 * Starts the whole app, signed in as `account` (an API client from the factories) if one is given.
 * `path` is a deep link to open. Other options replace entries of `AppServices`.
 */
export async function renderApp({
  account,
  path,
  network = new TestNetwork(),
  ...serviceOverrides
} = {}) {
  const runtime = createAppRuntime({
    apiUrl: server.url,
    appVersion: '1.0.0',
    cacheVersion: CACHE_VERSION,
    documentGateway: createDocumentGateway(network.fetch),
    fetch: network.fetch,
    fileGateway: { shareFile: jest.fn(), printFile: jest.fn() },
    locationGateway: createLocationGateway(),
    photoGateway: createPhotoGateway(network.fetch),
    pushGateway: new FakePushGateway('test-device'),
    scannerGateway: createScannerGateway(),
    tokenStorage: createTokenStorage(account),
    ...serviceOverrides,
  });
  // No garbage collection timer, which would keep the test process alive.
  runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
  runtimes.push(runtime);
  Linking.getInitialURL.mockReturnValue(path && `baylight://${path}`);
  render(<App runtime={runtime} />);
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
  return { ...runtime, network };
}
