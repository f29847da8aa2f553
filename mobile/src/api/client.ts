import createClient, { type Client } from 'openapi-fetch';
import { Platform } from 'react-native';
import type { AppServices } from '@/platform/app-services';
import type { Session, SessionStore } from '@/stores/session-store';
import { ApiError } from './api-error';
import type { ErrorResponse, paths } from './schema.generated';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

export type ApiResponse<Data> = Promise<{ data?: Data; error?: ErrorResponse; response: Response }>;

/** Reads the whole body, so that the timeout also covers a response that stalls halfway. */
async function fetchWithTimeout(services: AppServices, request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await services.fetch(request, { signal: controller.signal });
    return new Response((await response.text()) || null, { status: response.status });
  } catch {
    throw new ApiError(controller.signal.aborted ? 'TIMEOUT' : 'NETWORK_ERROR');
  } finally {
    clearTimeout(timer);
  }
}

export function createRequestHeaders(
  { appVersion }: AppServices,
  session: Session | null,
): Record<string, string> {
  return {
    'App-Version': appVersion,
    ...(session && { Authorization: `Bearer ${session.token}` }),
  };
}

function isSessionExpiredResponse(body: string): boolean {
  try {
    return (JSON.parse(body) as ErrorResponse).isSessionExpired === true;
  } catch {
    // A proxy's error page is not JSON.
    return false;
  }
}

/** Status 401 ends `session` if it is still current, and status 426 sets `isUpdateRequired`. */
export function applyResponseStatus(
  sessionStore: SessionStore,
  session: Session | null,
  { status, body }: { status: number; body: string },
): void {
  if (status === 401 && session && session === sessionStore.getState().session) {
    const signOutReason = isSessionExpiredResponse(body) ? 'expired' : 'revoked';
    sessionStore.setState({ session: null, signOutReason });
  }
  if (status === 426) {
    sessionStore.setState({ isUpdateRequired: true });
  }
}

interface ApiClientOptions {
  /** Defaults to the session that is current at each request. */
  fixedSession?: Session;
  /** Defaults to `fetchWithTimeout`, which supports only text bodies. */
  fetchResponse?: (request: Request) => Promise<Response>;
}

export function createApiClient(
  services: AppServices,
  sessionStore: SessionStore,
  {
    fixedSession,
    fetchResponse = (request) => fetchWithTimeout(services, request),
  }: ApiClientOptions = {},
): ApiClient {
  // A page that has just loaded is the deployed version. Its first signed-out GETs therefore
  // omit `App-Version`, which would add a CORS preflight.
  let isPageLoad = Platform.OS === 'web';

  async function fetchWithSession(request: Request): Promise<Response> {
    const session = fixedSession ?? sessionStore.getState().session;
    const isSimpleRequest = isPageLoad && !session && request.method === 'GET';
    const headers = isSimpleRequest ? {} : createRequestHeaders(services, session);
    for (const [name, value] of Object.entries(headers)) {
      request.headers.set(name, value);
    }
    const response = await fetchResponse(request);
    isPageLoad = false;
    const { status } = response;
    const body = status === 401 ? await response.text() : '';
    applyResponseStatus(sessionStore, session, { status, body });
    return status === 401 ? new Response(body, { status }) : response;
  }

  return createClient<paths>({ baseUrl: services.apiUrl, fetch: fetchWithSession });
}

/** Returns the body of a successful response, and throws `ApiError` for any other. */
export async function readData<Data>(pendingResponse: ApiResponse<Data>): Promise<Data> {
  const { data, error, response } = await pendingResponse;
  if (!response.ok) {
    // A proxy's error page has no code.
    throw new ApiError(error?.code ?? 'SERVICE_UNAVAILABLE', response.status, error?.fieldErrors);
  }
  return data as Data;
}
