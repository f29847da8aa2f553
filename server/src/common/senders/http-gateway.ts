import { unescape } from 'node:querystring';
import { SendError } from './send-error.js';
import type { Template } from './template-rules.js';

const DEFAULT_TIMEOUT_MS = 10_000;

export const GATEWAY_FORMATS = ['json', 'form', 'query'] as const;

export interface Gateway {
  /** Its credentials are sent as Basic authentication. */
  url: string;
  format: (typeof GATEWAY_FORMATS)[number];
  bearerToken?: string;
  headers?: Record<string, string>;
  /** Must match the body of a 2xx response. */
  successPattern?: RegExp;
  timeoutMs?: number;
}

interface GatewayResponse {
  status: number;
  text: string;
}

function createHeaders(gateway: Gateway): Headers {
  const headers = new Headers();
  if (gateway.format !== 'query') {
    const subtype = gateway.format === 'json' ? 'json' : 'x-www-form-urlencoded';
    headers.set('Content-Type', `application/${subtype}`);
  }
  const { username, password } = new URL(gateway.url);
  if (username || password) {
    const credentials = Buffer.from(`${unescape(username)}:${unescape(password)}`);
    headers.set('Authorization', `Basic ${credentials.toString('base64')}`);
  } else if (gateway.bearerToken) {
    headers.set('Authorization', `Bearer ${gateway.bearerToken}`);
  }
  for (const [name, value] of Object.entries(gateway.headers ?? {})) {
    headers.set(name, value);
  }
  return headers;
}

function encodeParameters(payload: Template): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(payload)) {
    parameters.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  // Every URL decoder reads %20 as a space, and only a form decoder reads + as one.
  return parameters.toString().replaceAll('+', '%20');
}

function fetchResponse(gateway: Gateway, payload: Template): Promise<Response> {
  const url = new URL(gateway.url);
  url.username = '';
  url.password = '';
  const options: RequestInit = {
    headers: createHeaders(gateway),
    redirect: 'manual',
    signal: AbortSignal.timeout(gateway.timeoutMs ?? DEFAULT_TIMEOUT_MS),
  };
  if (gateway.format === 'query') {
    url.search += `${url.search && '&'}${encodeParameters(payload)}`;
    return fetch(url, options);
  }
  const body = gateway.format === 'json' ? JSON.stringify(payload) : encodeParameters(payload);
  return fetch(url, { ...options, method: 'POST', body });
}

/** Omits the message of `error`, which can contain the URL. */
function describeFetchError(error: unknown): string {
  if (error instanceof Error && error.name === 'TimeoutError') {
    return 'timeout';
  }
  const cause = error instanceof Error && error.cause;
  return cause instanceof Error && 'code' in cause ? String(cause.code) : 'network error';
}

export async function sendRequest(gateway: Gateway, payload: Template): Promise<GatewayResponse> {
  try {
    const response = await fetchResponse(gateway, payload);
    // A truncated body does not invalidate the status, and a retry would duplicate the message.
    return { status: response.status, text: await response.text().catch(() => '') };
  } catch (error) {
    throw new SendError(`Gateway request failed: ${describeFetchError(error)}`);
  }
}

export function assertAccepted(
  { successPattern }: Gateway,
  { status, text }: GatewayResponse,
): void {
  if (status < 200 || status > 299) {
    throw new SendError(`Gateway responded with status ${status}`, text);
  }
  if (successPattern && !successPattern.test(text)) {
    throw new SendError(
      `Gateway responded with status ${status} and a body that does not match the success pattern`,
      text,
    );
  }
}
