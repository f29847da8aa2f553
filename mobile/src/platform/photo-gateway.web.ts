import * as keyValueStore from 'idb-keyval';
import type { PhotoGateway, UploadRequest, UploadResponse } from './app-services';
import { pickPhoto } from './photo-picker';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
function sendForm(
  form: FormData,
  { url, authorization, signal, onProgress }: UploadRequest,
): Promise<UploadResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.setRequestHeader('Authorization', authorization);
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onloadend = () =>
      request.status === 0
        ? reject(new Error(`POST ${url} received no response`))
        : resolve({ status: request.status, body: request.responseText });
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

export const photoGateway: PhotoGateway = {
  pickPhoto,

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
    const form = new FormData();
    form.append('file', blob, fileName);
    return sendForm(form, request);
  },
};
