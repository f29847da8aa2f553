import { addJobPhoto, buildImage, uploadMedia } from '../factories/media.js';
import { createJobCase } from './jobs.cases.js';

const PHOTO_UPDATE = { caption: 'Worn pads', isShared: true };

function createPhotoCase(body?) {
  return {
    audience: 'staff',
    scope: 'location',
    arrange: async ({ admin, job }) => ({
      params: { id: job.id, photoId: (await addJobPhoto(admin, job)).id },
      body,
    }),
  };
}

export const cases = {
  uploadMedia: {
    audience: 'user',
    scope: 'none',
    arrange: () => ({ file: { buffer: buildImage(), name: 'photo.png' } }),
  },
  getMediaFile: {
    audience: 'public',
    scope: 'none',
    async arrange({ server, owner }) {
      const { id, url } = await uploadMedia(owner);
      const query = Object.fromEntries(new URL(url, server.url).searchParams);
      return { params: { id, variant: 'full' }, query };
    },
  },
  listJobPhotos: createJobCase(),
  addJobPhoto: {
    audience: 'staff',
    scope: 'location',
    arrange: async ({ admin, job }) => ({
      params: { id: job.id },
      body: { ...PHOTO_UPDATE, mediaId: (await uploadMedia(admin)).id },
    }),
  },
  updateJobPhoto: createPhotoCase(PHOTO_UPDATE),
  deleteJobPhoto: createPhotoCase(),
};
