import { addJobPhoto, buildImage, uploadMedia } from '../factories/media.js';
import { readBody } from '../support/api-client.js';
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

function getSignedQuery(url) {
  return Object.fromEntries(new URLSearchParams(url.split('?')[1]));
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
    async arrange({ owner }) {
      const { id, url } = await uploadMedia(owner);
      return { params: { id, variant: 'full' }, query: getSignedQuery(url) };
    },
  },
  getStaffPhotoFile: {
    audience: 'public',
    scope: 'none',
    async arrange({ admin, job }) {
      const { id, media } = await addJobPhoto(admin, job);
      const params = { staffId: admin.user.staff.id, id, variant: 'full' };
      return { params, query: getSignedQuery(media.url) };
    },
  },
  getCustomerPhotoFile: {
    audience: 'public',
    scope: 'none',
    async arrange({ admin, owner, job }) {
      const { id } = await addJobPhoto(admin, job, { isShared: true });
      const { photos } = await readBody(owner.get(`/me/jobs/${job.id}`));
      return { params: { id, variant: 'full' }, query: getSignedQuery(photos[0].media.url) };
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
