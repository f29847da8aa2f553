import { createDetailKey } from './query-keys';
import type { HistorySummary, ServiceRecord, ServiceRecordInput } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type ApiQuery, type PagedQuery, useApiQuery, usePagedQuery } from './use-api-query';

export function useServiceRecords(vehicleId: string): PagedQuery<ServiceRecord> {
  return usePagedQuery(createDetailKey('service_record', vehicleId, 'history'), (api, cursor) =>
    api.GET('/me/vehicles/{id}/service-records', {
      params: { path: { id: vehicleId }, query: { cursor } },
    }),
  );
}

export function useHistorySummary(vehicleId: string): ApiQuery<HistorySummary> {
  return useApiQuery(createDetailKey('service_record', vehicleId, 'summary'), (api) =>
    api.GET('/me/vehicles/{id}/history-summary', { params: { path: { id: vehicleId } } }),
  );
}

/** Creates an entry unless `id` is given. */
export function useSaveLogEntry(
  vehicleId: string,
  id?: string,
): ApiMutation<ServiceRecordInput, ServiceRecord> {
  return useApiMutation(['service_record', 'vehicle', 'reminder'], (api, body, header) =>
    id
      ? api.PATCH('/me/service-records/{id}', { body, params: { path: { id } } })
      : api.POST('/me/vehicles/{id}/service-records', {
          body,
          params: { path: { id: vehicleId }, header },
        }),
  );
}

export function useDeleteLogEntry(): ApiMutation<string, unknown> {
  return useApiMutation(['service_record', 'vehicle', 'reminder'], (api, id) =>
    api.DELETE('/me/service-records/{id}', { params: { path: { id } } }),
  );
}
