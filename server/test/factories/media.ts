import { randomBytes } from 'node:crypto';
import { readBody } from '../support/api-client.js';

const PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4z8AAAAMBAQCc479ZAAAAAElFTkSuQmCC',
  'base64',
);

/** Decoders ignore the random suffix, which makes each image a separate upload. */
export function buildImage() {
  return Buffer.concat([PIXEL_PNG, randomBytes(8)]);
}

export function requestUpload(client, content = buildImage()) {
  return client.post('/media').attach('file', content, 'photo.jpg');
}

export function uploadMedia(client, content?) {
  return readBody(requestUpload(client, content));
}

export async function addJobPhoto(staff, job, overrides = {}) {
  const media = await uploadMedia(staff);
  return readBody(staff.post(`/jobs/${job.id}/photos`).send({ mediaId: media.id, ...overrides }));
}

export async function listJobPhotos(staff, job) {
  return (await readBody(staff.get(`/jobs/${job.id}/photos`))).items;
}
