import { buildImage } from '../../../server/test/factories/media';

const BOUNDARY = 'test-boundary';

/** Stands in for the device's disk, so it outlives an app instance. */
export const storedPhotos = new Map();

afterEach(() => storedPhotos.clear());

function encodeForm(fileName) {
  const disposition = `Content-Disposition: form-data; name="file"; filename="${fileName}"`;
  return Buffer.concat([
    Buffer.from(`--${BOUNDARY}\r\n${disposition}\r\n\r\n`),
    storedPhotos.get(fileName),
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}

/** Picks a generated image, and uploads it to the real server through `sendRequest`. */
export function createPhotoGateway(sendRequest) {
  return {
    pickPhoto: jest.fn(async () => ({ status: 'picked', uri: 'file:///cache/picked.jpg' })),
    storePhoto: async (fileName) => void storedPhotos.set(fileName, buildImage()),
    findPhotoUri: async (fileName) => (storedPhotos.has(fileName) ? `file:///${fileName}` : null),
    deletePhoto: async (fileName) => void storedPhotos.delete(fileName),
    async uploadPhoto(fileName, { url, authorization, signal, onProgress }) {
      const headers = {
        authorization,
        'content-type': `multipart/form-data; boundary=${BOUNDARY}`,
      };
      const request = new Request(url, { method: 'POST', headers, body: encodeForm(fileName) });
      onProgress(0.5);
      const response = await sendRequest(request, { signal });
      return { status: response.status, body: await response.text() };
    },
  };
}
