import { buildImage } from '../../../server/test/factories/media';
import { postFile } from './post-file';

/** Stands in for the device's disk, so it outlives an app instance. */
export const storedPhotos = new Map();

afterEach(() => storedPhotos.clear());

/** Picks a generated image, and uploads it to the real server through `sendRequest`. */
export function createPhotoGateway(sendRequest) {
  return {
    pickPhotos: jest.fn(async () => ({ status: 'picked', uris: ['file:///cache/picked.jpg'] })),
    recoverPhotos: async () => [],
    storePhoto: async (fileName) => void storedPhotos.set(fileName, buildImage()),
    findPhotoUri: async (fileName) => (storedPhotos.has(fileName) ? `file:///${fileName}` : null),
    deletePhoto: async (fileName) => void storedPhotos.delete(fileName),
    uploadPhoto: (fileName, request) => postFile(sendRequest, storedPhotos.get(fileName), request),
  };
}
