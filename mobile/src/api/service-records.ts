import { useEnqueueCommand } from '@/offline/use-command-queue';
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

/** Updates the entry `id`, or queues a new one. */
export function useSaveLogEntry(
  vehicleId: string,
  id?: string,
): ApiMutation<ServiceRecordInput, unknown> {
  const enqueueCommand = useEnqueueCommand();
  const updateLogEntry = useApiMutation(
    ['service_record', 'vehicle', 'reminder'],
    (api, body: ServiceRecordInput) =>
      api.PATCH('/me/service-records/{id}', { body, params: { path: { id: id ?? '' } } }),
  );
  return id
    ? updateLogEntry
    : (body) =>
        enqueueCommand({ type: 'add_log_entry', subject: 'Service history', vehicleId, body });
}

export function useDeleteLogEntry(): ApiMutation<string, unknown> {
  return useApiMutation(['service_record', 'vehicle', 'reminder'], (api, id) =>
    api.DELETE('/me/service-records/{id}', { params: { path: { id } } }),
  );
}
