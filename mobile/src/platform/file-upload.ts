import { File, UploadType } from 'expo-file-system';
import type { UploadRequest, UploadResponse } from './app-services';

export function uploadFile(
  uri: string,
  { url, headers, signal, onProgress }: UploadRequest,
): Promise<UploadResponse> {
  return new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    // The server identifies the format from the content.
    mimeType: 'application/octet-stream',
    headers,
    // A background session on iOS waits for connectivity, but retries belong to the caller.
    sessionType: 'foreground',
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
}
