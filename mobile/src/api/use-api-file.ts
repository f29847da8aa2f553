import { type AppRuntime, useAppRuntime } from '@/context/app-runtime';
import type { DownloadedFile } from '@/platform/app-services';
import { ApiError } from './api-error';
import {
  type ApiClient,
  type ApiResponse,
  createApiClient,
  readData,
  REQUEST_TIMEOUT_MS,
} from './client';

const DEFAULT_BODY_TIMEOUT_MS = 15_000;

type FileMetadata = Omit<DownloadedFile, 'bytes'>;

/** A request with `parseAs: 'arrayBuffer'`. */
type FileRequest = (api: ApiClient) => ApiResponse<ArrayBuffer>;

/** Each action downloads the current file first, and throws `ApiError` when that fails. */
export interface ApiFile {
  shareFile: () => Promise<void>;
  printFile: () => Promise<void>;
}

/** `REQUEST_TIMEOUT_MS` applies until the headers arrive, and `bodyTimeoutMs` after that. */
async function downloadBytes(
  { services, sessionStore }: AppRuntime,
  sendRequest: FileRequest,
  bodyTimeoutMs: number,
): Promise<DownloadedFile['bytes']> {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

  async function fetchResponse(request: Request): Promise<Response> {
    const response = await services.fetch(request, { signal: controller.signal });
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), bodyTimeoutMs);
    return response;
  }

  try {
    const api = createApiClient(services, sessionStore, { fetchResponse });
    return new Uint8Array(await readData(sendRequest(api)));
  } catch (error) {
    const code = controller.signal.aborted ? 'TIMEOUT' : 'NETWORK_ERROR';
    throw error instanceof ApiError ? error : new ApiError(code);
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
