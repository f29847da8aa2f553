import type { UploadRequest, UploadResponse } from './app-services';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export async function uploadFile(
  uri: string,
  { url, headers, signal, onProgress }: UploadRequest,
): Promise<UploadResponse> {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob());
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onloadend = () =>
      request.status === 0
        ? reject(new Error(`POST ${url} received no response`))
        : resolve({ status: request.status, body: request.responseText });
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
