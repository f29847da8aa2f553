import { applyPendingMoves } from '@/offline/pending-changes';
import { usePendingCommands } from '@/offline/use-command-queue';
import { createListKey } from './query-keys';
import type {
  ImportedService,
  ImportedServiceUpdate,
  RecommendedWork,
  Vehicle,
  VehicleJob,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  type PagedQuery,
  replaceQueryData,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

/** Includes the jobs of previous owners, and queued stage moves. */
export function useVehicleJobs(
  customerId: string,
  vehicleId: string | null,
  search?: string,
): PagedQuery<VehicleJob> {
  const commands = usePendingCommands();
  const query = usePagedQuery(
    createListKey('job', 'vehicle_jobs', { vehicleId, search }),
    (api, cursor) =>
      api.GET('/customers/{id}/vehicles/{vehicleId}/jobs', {
        params: { path: { id: customerId, vehicleId: vehicleId ?? '' }, query: { search, cursor } },
      }),
    { enabled: vehicleId !== null },
  );
  const jobs = query.data?.map((job) => applyPendingMoves(job, commands));
  return query.isPlaceholderData ? query : replaceQueryData(query, jobs);
}

export function useImportedServices(
  customerId: string,
  vehicleId: string,
  search?: string,
): PagedQuery<ImportedService> {
  return usePagedQuery(
    createListKey('customer', 'imported_services', { vehicleId, search }),
    (api, cursor) =>
      api.GET('/customers/{id}/vehicles/{vehicleId}/imported-services', {
        params: { path: { id: customerId, vehicleId }, query: { search, cursor } },
      }),
  );
}

export function useUpdateImportedService(
  id: string,
): ApiMutation<ImportedServiceUpdate, ImportedService> {
  return useApiMutation(['customer', 'job'], (api, body) =>
    api.PATCH('/imported-services/{id}', { body, params: { path: { id } } }),
  );
}

export function useDeleteImportedService(id: string): ApiMutation<void, void> {
  return useApiMutation(['customer', 'job'], (api) =>
    api.DELETE('/imported-services/{id}', { params: { path: { id } } }),
  );
}

/** The key includes `odometer` and `odometerUnit`, because `reminders` depend on them. */
export function useRecommendedWork(
  customerId: string,
  { id: vehicleId, odometer, odometerUnit }: Vehicle,
): ApiQuery<RecommendedWork> {
  return useApiQuery(
    createListKey('job', 'recommended_work', { vehicleId, odometer, odometerUnit }),
    (api) =>
      api.GET('/customers/{id}/vehicles/{vehicleId}/recommended-work', {
        params: { path: { id: customerId, vehicleId } },
      }),
  );
}
