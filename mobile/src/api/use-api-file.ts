import { type AppRuntime, useAppRuntime } from '@/context/app-runtime';
import type { AppServices, DownloadedFile } from '@/platform/app-services';
import { type ApiClient, type ApiResponse, createApiClient, readData } from './client';

type FileMetadata = Omit<DownloadedFile, 'bytes'>;
type FileRequest = (api: ApiClient) => ApiResponse<unknown>;

/** Each action downloads the current file first, and throws `ApiError` when that fails. */
export interface ApiFile {
  shareFile: () => Promise<void>;
  printFile: () => Promise<void>;
}

/**
 * The API client decodes every body as text, so a successful body is taken before it gets there.
 * The client still provides the session, the timeout and the error handling.
 */
async function downloadFile(
  { services, sessionStore }: AppRuntime,
  metadata: FileMetadata,
  sendRequest: FileRequest,
): Promise<DownloadedFile> {
  let bytes = new Uint8Array();
  const fetchBytes: AppServices['fetch'] = async (request, options) => {
    const response = await services.fetch(request, options);
    if (!response.ok) {
      return response;
    }
    bytes = new Uint8Array(await response.arrayBuffer());
    return new Response(null, { status: 204 });
  };
  await readData(sendRequest(createApiClient({ ...services, fetch: fetchBytes }, sessionStore)));
  return { ...metadata, bytes };
}

export function useApiFile(metadata: FileMetadata, sendRequest: FileRequest): ApiFile {
  const runtime = useAppRuntime();
  const { fileGateway } = runtime.services;
  return {
    shareFile: async () =>
      fileGateway.shareFile(await downloadFile(runtime, metadata, sendRequest)),
    printFile: async () =>
      fileGateway.printFile(await downloadFile(runtime, metadata, sendRequest)),
  };
}
