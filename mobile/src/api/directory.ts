import { getDeviceCountryCode } from '@/lib/locale';
import type { JobAccess } from './customer-jobs';
import { createListKey } from './query-keys';
import type {
  DirectoryLocation,
  DirectoryLocationSummary,
  LocalitySuggestion,
  Review,
  ReviewInput,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  type ListFilter,
  type PagedQuery,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

export function useDirectoryLocations(
  filter: ListFilter<'listDirectoryLocations'>,
): PagedQuery<DirectoryLocationSummary> {
  const query = { ...filter, countryCode: getDeviceCountryCode() };
  return usePagedQuery(createListKey('directory', 'locations', query), (api, cursor) =>
    api.GET('/locations', { params: { query: { ...query, cursor } } }),
  );
}

export function useDirectoryLocation(id: string): ApiQuery<DirectoryLocation> {
  return useApiQuery(createListKey('directory', 'location', { id }), (api) =>
    api.GET('/locations/{id}', { params: { path: { id } } }),
  );
}

export function useLocalitySuggestions(
  query: ListFilter<'listLocalitySuggestions'>,
): PagedQuery<LocalitySuggestion> {
  return usePagedQuery(createListKey('locality', 'suggestions', query), (api) =>
    api.GET('/geocoding', { params: { query } }),
  );
}

export function useReviews(id: string): PagedQuery<Review> {
  return usePagedQuery(createListKey('review', 'location', { id }), (api, cursor) =>
    api.GET('/locations/{id}/reviews', { params: { path: { id }, query: { cursor } } }),
  );
}

export function useReviewJob(access: JobAccess): ApiMutation<ReviewInput, Review> {
  return useApiMutation(['job', 'garage'], (api, body, header) =>
    'id' in access
      ? api.POST('/me/jobs/{id}/review', { body, params: { path: access, header } })
      : api.POST('/tracking/{token}/review', { body, params: { path: access, header } }),
  );
}
