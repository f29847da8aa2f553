import { createListKey } from './query-keys';
import type {
  Location,
  LocationInput,
  LocationUpdate,
  ScheduleConflict,
  TimeZone,
  UpdatedLocation,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-api-query';

export function useCreateLocation(): ApiMutation<LocationInput, Location> {
  return useApiMutation(['garage'], (api, body, header) =>
    api.POST('/locations', { body, params: { header } }),
  );
}

export function useUpdateLocation(id: string): ApiMutation<LocationUpdate, UpdatedLocation> {
  return useApiMutation(['garage', 'booking', 'job'], (api, body) =>
    api.PATCH('/locations/{id}', { body, params: { path: { id } } }),
  );
}

export function useArchiveLocation(id: string): ApiMutation<void, Location> {
  return useApiMutation(['garage', 'booking'], (api) =>
    api.POST('/locations/{id}/archive', { params: { path: { id } } }),
  );
}

export function useRestoreLocation(id: string): ApiMutation<void, Location> {
  return useApiMutation(['garage'], (api) =>
    api.POST('/locations/{id}/restore', { params: { path: { id } } }),
  );
}

export function useScheduleConflicts(id: string): PagedQuery<ScheduleConflict> {
  return usePagedQuery(createListKey('schedule_conflict', 'location', { id }), (api, cursor) =>
    api.GET('/locations/{id}/schedule-conflicts', { params: { path: { id }, query: { cursor } } }),
  );
}

/** The server supplies the list, because Hermes has no `Intl.supportedValuesOf`. */
export function useTimeZones(countryCode: string): PagedQuery<TimeZone> {
  const query = { countryCode };
  return usePagedQuery(createListKey('time_zone', 'country', query), (api) =>
    api.GET('/time-zones', { params: { query } }),
  );
}
