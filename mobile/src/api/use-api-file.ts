import { type AppRuntime, useAppRuntime } from '@/context/app-runtime';
import type { AppServices, DownloadedFile } from '@/platform/app-services';
import { ApiError } from './api-error';
import { type ApiClient, type ApiResponse, createApiClient, readData } from './client';

const DEFAULT_BODY_TIMEOUT_MS = 15_000;

type FileMetadata = Omit<DownloadedFile, 'bytes'>;
type FileRequest = (api: ApiClient) => ApiResponse<unknown>;

/** Each action downloads the current file first, and throws `ApiError` when that fails. */
export interface ApiFile {
  shareFile: () => Promise<void>;
  printFile: () => Promise<void>;
}

/**
 * Returns a successful response with its body unread, because the API client would decode it as
 * text. The client still provides the session, the error handling and the timeout for the headers.
 */
async function requestFile(
  { services, sessionStore }: AppRuntime,
  sendRequest: FileRequest,
  controller: AbortController,
): Promise<Response> {
  const emptyResponse = new Response(null, { status: 204 });
  let response = emptyResponse;
  const fetchHeaders: AppServices['fetch'] = async (request, { signal }) => {
    signal.addEventListener('abort', () => controller.abort());
    response = await services.fetch(request, { signal: controller.signal });
    return response.ok ? emptyResponse : response;
  };
  await readData(sendRequest(createApiClient({ ...services, fetch: fetchHeaders }, sessionStore)));
  return response;
}

async function downloadBytes(
  runtime: AppRuntime,
  sendRequest: FileRequest,
  bodyTimeoutMs: number,
): Promise<DownloadedFile['bytes']> {
  const controller = new AbortController();
  const response = await requestFile(runtime, sendRequest, controller);
  const timer = setTimeout(() => controller.abort(), bodyTimeoutMs);
  try {
    return new Uint8Array(await response.arrayBuffer());
  } catch {
    throw new ApiError(controller.signal.aborted ? 'TIMEOUT' : 'NETWORK_ERROR');
  } finally {
    clearTimeout(timer);
  }
}

export function useApiFile(
  metadata: FileMetadata,
  sendRequest: FileRequest,
  bodyTimeoutMs = DEFAULT_BODY_TIMEOUT_MS,
): ApiFile {
  const runtime = useAppRuntime();
  const { fileGateway } = runtime.services;

  async function downloadFile(): Promise<DownloadedFile> {
    return { ...metadata, bytes: await downloadBytes(runtime, sendRequest, bodyTimeoutMs) };
  }

  return {
    shareFile: async () => fileGateway.shareFile(await downloadFile()),
    printFile: async () => fileGateway.printFile(await downloadFile()),
  };
}
