import { createDetailKey } from './query-keys';
import type { JobPhoto, JobPhotoUpdate } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type ApiQuery, useApiQuery } from './use-api-query';

export function useJobPhotos(id: string): ApiQuery<{ items: JobPhoto[] }> {
  return useApiQuery(createDetailKey('job', id, 'photos'), (api) =>
    api.GET('/jobs/{id}/photos', { params: { path: { id } } }),
  );
}

export function useUpdateJobPhoto(
  id: string,
  photoId: string,
): ApiMutation<JobPhotoUpdate, JobPhoto> {
  return useApiMutation(['job'], (api, body) =>
    api.PATCH('/jobs/{id}/photos/{photoId}', { body, params: { path: { id, photoId } } }),
  );
}

export function useDeleteJobPhoto(id: string, photoId: string): ApiMutation<void, unknown> {
  return useApiMutation(['job'], (api) =>
    api.DELETE('/jobs/{id}/photos/{photoId}', { params: { path: { id, photoId } } }),
  );
}
