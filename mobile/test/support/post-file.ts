const BOUNDARY = 'test-boundary';

/** Stands in for the device's upload: posts `content` to the real server through `sendRequest`. */
export async function postFile(sendRequest, content, { url, headers, signal, onProgress }) {
  const disposition = 'Content-Disposition: form-data; name="file"; filename="upload"';
  const body = Buffer.concat([
    Buffer.from(`--${BOUNDARY}\r\n${disposition}\r\n\r\n`),
    content,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
  const request = new Request(url, { method: 'POST', headers, body });
  request.headers.set('Content-Type', `multipart/form-data; boundary=${BOUNDARY}`);
  onProgress(0.5);
  const response = await sendRequest(request, { signal });
  return { status: response.status, body: await response.text() };
}
