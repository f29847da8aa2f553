import { createStore } from 'zustand';
import { createApiClient, readData } from './client';

function createClient(fetch, sessionStore = createStore(() => ({ session: null }))) {
  return createApiClient({ apiUrl: 'http://localhost', fetch }, sessionStore);
}

afterEach(() => jest.useRealTimers());

it('fails with TIMEOUT after 15 seconds', async () => {
  jest.useFakeTimers();
  const api = createClient(
    (_request, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const result = api.GET('/health').catch((error) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ code: 'TIMEOUT' });
});

it("reports a proxy's error page as SERVICE_UNAVAILABLE", async () => {
  const api = createClient(async () => new Response('<h1>Bad gateway</h1>', { status: 502 }));

  await expect(readData(api.GET('/health'))).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
});

it('keeps a new session when a request of the previous one gets a 401', async () => {
  const sessionStore = createStore(() => ({ session: { token: 'previous' } }));
  const api = createClient(async () => {
    sessionStore.setState({ session: { token: 'new' } });
    return new Response('{}', { status: 401 });
  }, sessionStore);

  await api.GET('/me');

  expect(sessionStore.getState().session).toEqual({ token: 'new' });
});

it.each([
  ['expired', { code: 'UNAUTHENTICATED', isSessionExpired: true }],
  ['revoked', { code: 'UNAUTHENTICATED' }],
])('sets signOutReason to %s for a 401 with %j', async (signOutReason, body) => {
  const sessionStore = createStore(() => ({ session: { token: 'current' } }));
  const api = createClient(async () => Response.json(body, { status: 401 }), sessionStore);

  await api.GET('/me');

  expect(sessionStore.getState()).toEqual({ session: null, signOutReason });
});
