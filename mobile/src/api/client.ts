import createClient, { type Client } from 'openapi-fetch';
import type { AppServices } from '@/platform/app-services';
import type { Session, SessionStore } from '@/stores/session-store';
import { ApiError } from './api-error';
import type { ErrorResponse, paths } from './schema.generated';

const REQUEST_TIMEOUT_MS = 15_000;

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

/**
 * A client for the JSON operations. It sends the token of `fixedSession`, or else of the current
 * session, and a 401 ends that session.
 */
export function createApiClient(
  services: AppServices,
  sessionStore: SessionStore,
  fixedSession?: Session,
): ApiClient {
  async function fetchWithSession(request: Request): Promise<Response> {
    const session = fixedSession ?? sessionStore.getState().session;
    if (session) {
      request.headers.set('Authorization', `Bearer ${session.token}`);
    }
    const response = await fetchWithTimeout(services, request);
    if (response.status === 401 && session === sessionStore.getState().session) {
      sessionStore.setState({ session: null });
    }
    return response;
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
