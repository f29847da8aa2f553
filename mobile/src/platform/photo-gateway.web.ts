import * as keyValueStore from 'idb-keyval';
import type { PhotoGateway } from './app-services';
import { uploadFile } from './file-upload';
import { pickPhotos, recoverPhotos } from './photo-picker';

/** An object URL retains its blob, so each photo has one, which `deletePhoto` revokes. */
const urlByFileName = new Map<string, string>();

export const photoGateway: PhotoGateway = {
  pickPhotos,
  recoverPhotos,

  async storePhoto(fileName, temporaryUri) {
    const response = await fetch(temporaryUri);
    await keyValueStore.set(fileName, await response.blob());
  },

  async findPhotoUri(fileName) {
    const blob = await keyValueStore.get<Blob>(fileName);
    if (!blob) {
      return null;
    }
    const url = urlByFileName.get(fileName) ?? URL.createObjectURL(blob);
    urlByFileName.set(fileName, url);
    return url;
  },

  async deletePhoto(fileName) {
    await keyValueStore.del(fileName);
    const url = urlByFileName.get(fileName);
    if (url) {
      URL.revokeObjectURL(url);
      urlByFileName.delete(fileName);
    }
  },

  async uploadPhoto(fileName, request) {
    const blob = await keyValueStore.get<Blob>(fileName);
    if (!blob) {
      throw new Error(`IndexedDB has no entry for ${fileName}`);
    }
    const uri = URL.createObjectURL(blob);
    return uploadFile(uri, request).finally(() => URL.revokeObjectURL(uri));
  },
};
