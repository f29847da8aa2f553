import type { AppServices, UploadRequest, UploadResponse } from '@/platform/app-services';
import type { Session, SessionStore } from '@/stores/session-store';
import { ApiError, type ErrorCode } from './api-error';
import { applyResponseStatus, createRequestHeaders } from './client';
import type { ErrorResponse } from './schema.generated';

/** Each progress event restarts this timeout, so a slow upload is not aborted. */
const STALL_TIMEOUT_MS = 30_000;

interface Upload {
  path: string;
  sendFile: (request: UploadRequest) => Promise<UploadResponse>;
  /** The code for status 413. */
  sizeErrorCode: ErrorCode;
  /** The timeout from the last byte sent to the response. Defaults to `STALL_TIMEOUT_MS`. */
  responseTimeoutMs?: number;
}

export interface UploadContext {
  services: AppServices;
  session: Session;
  sessionStore: SessionStore;
  reportProgress(progress: number): void;
}

async function sendWithTimeout(
  { path, sendFile, responseTimeoutMs = STALL_TIMEOUT_MS }: Upload,
  { services, session, reportProgress }: UploadContext,
): Promise<UploadResponse> {
  const controller = new AbortController();
  const startTimer = (timeoutMs: number): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), timeoutMs);
  let timer = startTimer(STALL_TIMEOUT_MS);
  try {
    return await sendFile({
      url: `${services.apiUrl}${path}`,
      headers: createRequestHeaders(services, session),
      signal: controller.signal,
      onProgress(progress) {
        clearTimeout(timer);
        timer = startTimer(progress < 1 ? STALL_TIMEOUT_MS : responseTimeoutMs);
        reportProgress(progress);
      },
    });
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the body of a successful response, and throws `ApiError` for an error response. */
export async function sendUpload<Data>(upload: Upload, context: UploadContext): Promise<Data> {
  const { status, body } = await sendWithTimeout(upload, context);
  applyResponseStatus(context.sessionStore, context.session, { status, body });
  if (status === 200 || status === 201) {
    return JSON.parse(body) as Data;
  }
  if (status === 413) {
    // A proxy's size limit answers without JSON.
    throw new ApiError(upload.sizeErrorCode, status);
  }
  const { code = 'SERVICE_UNAVAILABLE', fieldErrors }: Partial<ErrorResponse> = JSON.parse(body);
  throw new ApiError(code, status, fieldErrors);
}
