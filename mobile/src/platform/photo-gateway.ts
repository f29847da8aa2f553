import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoGateway } from './app-services';
import { uploadFile } from './file-upload';
import { pickPhotos, recoverPhotos } from './photo-picker';

/** Resolved on each use, because iOS moves the app's container during an update. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'pending-photos');
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

export const photoGateway: PhotoGateway = {
  pickPhotos,
  recoverPhotos,

  async storePhoto(fileName, temporaryUri) {
    getPhotoDirectory().create({ idempotent: true });
    await new File(temporaryUri).copy(getPhotoFile(fileName));
  },

  async findPhotoUri(fileName) {
    const file = getPhotoFile(fileName);
    return file.exists ? file.uri : null;
  },

  async deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },

  uploadPhoto: (fileName, request) => uploadFile(getPhotoFile(fileName).uri, request),
};
