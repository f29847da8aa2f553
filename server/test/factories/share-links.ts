import { createApiClient, readBody } from '../support/api-client.js';
import { getTrackingToken } from './jobs.js';

export async function createShareToken(server, job) {
  const { url } = await readBody(
    createApiClient(server).post(`/tracking/${getTrackingToken(job)}/share-link`),
  );
  return url.split('/').at(-1);
}
