import type { Config } from '../config.js';
import { DirectoryMediaStorage } from './directory-media-storage.js';
import type { MediaStorage } from './media-storage.js';
import { S3MediaStorage } from './s3-media-storage.js';

export function createMediaStorage({ mediaBucket, mediaDirectory }: Config): MediaStorage {
  if (mediaBucket) {
    return new S3MediaStorage(mediaBucket);
  }
  if (mediaDirectory) {
    return new DirectoryMediaStorage(mediaDirectory);
  }
  throw new Error('config has neither mediaBucket nor mediaDirectory');
}
