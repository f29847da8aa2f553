import * as keyValueStore from 'idb-keyval';
import type { PhotoGateway } from './app-services';
import { uploadFile } from './file-upload';
import { pickPhotos, recoverPhotos } from './photo-picker';

export const photoGateway: PhotoGateway = {
  pickPhotos,
  recoverPhotos,

  async storePhoto(fileName, temporaryUri) {
    const response = await fetch(temporaryUri);
    await keyValueStore.set(fileName, await response.blob());
  },

  async findPhotoUri(fileName) {
    const blob = await keyValueStore.get<Blob>(fileName);
    return blob ? URL.createObjectURL(blob) : null;
  },

  deletePhoto: (fileName) => keyValueStore.del(fileName),

  async uploadPhoto(fileName, request) {
    const blob = await keyValueStore.get<Blob>(fileName);
    if (!blob) {
      throw new Error(`IndexedDB has no entry for ${fileName}`);
    }
    const uri = URL.createObjectURL(blob);
    return uploadFile(uri, request).finally(() => URL.revokeObjectURL(uri));
  },
};
