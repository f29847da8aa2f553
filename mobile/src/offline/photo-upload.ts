import { ApiError } from '@/api/api-error';
import type { ErrorResponse, Media } from '@/api/schema.generated';
import type { UploadResponse } from '@/platform/app-services';
import type { CommandContext } from './command-handler';

/** Counts from the last progress event, so that a slow upload can still finish. */
const STALL_TIMEOUT_MS = 30_000;

/** A rejection, so that the queue reports the command and does not retry it. */
export class MissingPhotoError extends ApiError {
  constructor() {
    super('NOT_FOUND', 404);
  }
}

async function sendPhoto(
  fileName: string,
  { services, session, reportProgress }: CommandContext,
): Promise<UploadResponse> {
  const controller = new AbortController();
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  let timer = startTimer();
  try {
    return await services.photoGateway.uploadPhoto(fileName, {
      url: `${services.apiUrl}/media`,
      authorization: `Bearer ${session.token}`,
      signal: controller.signal,
      onProgress(progress) {
        clearTimeout(timer);
        timer = startTimer();
        reportProgress(progress);
      },
    });
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the media ID. Safe to repeat: the server answers the same bytes with the same ID. */
export async function uploadStoredPhoto(
  fileName: string,
  context: CommandContext,
): Promise<string> {
  if (!(await context.services.photoGateway.findPhotoUri(fileName))) {
    throw new MissingPhotoError();
  }
  const { status, body } = await sendPhoto(fileName, context);
  if (status === 201) {
    return (JSON.parse(body) as Media).id;
  }
  if (status === 401) {
    // The upload bypasses the API client, which ends the session when it receives a 401.
    await context.api.GET('/me');
  }
  // A proxy's size limit answers without JSON. Any other such body throws here, and is retried.
  const { code = 'SERVICE_UNAVAILABLE' }: Partial<ErrorResponse> =
    status === 413 ? { code: 'IMAGE_TOO_LARGE' } : JSON.parse(body);
  throw new ApiError(code, status);
}
