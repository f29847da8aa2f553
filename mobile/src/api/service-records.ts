import { useEnqueueCommand } from '@/offline/use-command-queue';
import { useEnqueuePhoto } from '@/offline/use-pending-photos';
import { createDetailKey, createListKey } from './query-keys';
import type { HistorySummary, ServiceRecord, ServiceRecordInput } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  applyListFallback,
  type PagedQuery,
  type QueryOptions,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

const RECENT_RECORD_COUNT = 100;

/** The newest records of all the user's vehicles, in one request. */
export function useRecentServiceRecords(options?: QueryOptions): PagedQuery<ServiceRecord> {
  return usePagedQuery(
    createListKey('service_record', 'recent'),
    (api) => api.GET('/me/service-records', { params: { query: { limit: RECENT_RECORD_COUNT } } }),
    options,
  );
}

/** Falls back to the cached recent records, so that a history is current offline. */
export function useServiceRecords(vehicleId: string): PagedQuery<ServiceRecord> {
  const recentQuery = useRecentServiceRecords({ enabled: false });
  const query = usePagedQuery(
    createDetailKey('service_record', vehicleId, 'history'),
    (api, cursor) =>
      api.GET('/me/vehicles/{id}/service-records', {
        params: { path: { id: vehicleId }, query: { cursor } },
      }),
  );
  const recentRecords = recentQuery.data?.filter((record) => record.vehicleId === vehicleId);
  // A truncated `recentQuery` would hide downloaded records, or report a history as empty.
  if (recentQuery.hasNextPage && (query.data || recentRecords?.length === 0)) {
    return query;
  }
  return applyListFallback(query, recentQuery, recentRecords);
}

export function useHistorySummary(vehicleId: string): ApiQuery<HistorySummary> {
  return useApiQuery(createDetailKey('service_record', vehicleId, 'summary'), (api) =>
    api.GET('/me/vehicles/{id}/history-summary', { params: { path: { id: vehicleId } } }),
  );
}

/** The temporary URI of a new receipt. Null removes the saved receipt, and undefined keeps it. */
export type ReceiptChange = string | null | undefined;

/** Updates the entry `id`, or queues a new one. A new receipt is always queued. */
export function useSaveLogEntry(
  vehicleId: string,
  id?: string,
): ApiMutation<
  ServiceRecordInput & { odometer: number | null; receiptChange?: ReceiptChange },
  void
> {
  const enqueueCommand = useEnqueueCommand();
  const enqueuePhoto = useEnqueuePhoto();
  const updateLogEntry = useApiMutation(
    ['service_record', 'vehicle', 'reminder'],
    (api, body: ServiceRecordInput) =>
      api.PATCH('/me/service-records/{id}', { body, params: { path: { id: id ?? '' } } }),
  );
  return async ({ receiptChange, ...body }) => {
    const subject = 'Service history';
    if (!id) {
      const command = { type: 'add_log_entry', subject, vehicleId, body } as const;
      return receiptChange
        ? enqueuePhoto(receiptChange, (fileName) => ({ ...command, fileName }))
        : enqueueCommand(command);
    }
    await updateLogEntry(receiptChange === null ? { ...body, receiptMediaId: null } : body);
    if (receiptChange) {
      await enqueuePhoto(receiptChange, (fileName) => ({
        type: 'add_receipt',
        subject,
        recordId: id,
        fileName,
      }));
    }
  };
}

export function useDeleteLogEntry(): ApiMutation<string, unknown> {
  return useApiMutation(['service_record', 'vehicle', 'reminder'], (api, id) =>
    api.DELETE('/me/service-records/{id}', { params: { path: { id } } }),
  );
}
