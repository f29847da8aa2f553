import { getDeviceTimeZone } from '@/lib/locale';
import { createDetailKey, createListKey } from './query-keys';
import type {
  Reminder,
  ReminderInput,
  ReminderUpdate,
  ServicePlan,
  ServicePlanUpdate,
} from './schema.generated';
import { useAllPages } from './use-all-pages';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  type PagedQuery,
  replaceQueryData,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

export function useOpenReminders(): PagedQuery<Reminder> {
  return usePagedQuery(createListKey('reminder', 'open'), (api, cursor) =>
    api.GET('/me/reminders', { params: { query: { isOpen: 'true', cursor } } }),
  );
}

/** Filters the list that Home loads, so that it is available offline for every vehicle. */
export function useVehicleReminders(vehicleId: string): PagedQuery<Reminder> {
  const query = useAllPages(useOpenReminders());
  return replaceQueryData(
    query,
    query.data?.filter((reminder) => reminder.vehicleId === vehicleId),
  );
}

/** The vehicle's done and dismissed reminders that can be reopened. */
export function useResolvedReminders(vehicleId: string): Reminder[] {
  const query = usePagedQuery(createListKey('reminder', 'resolved', { vehicleId }), (api, cursor) =>
    api.GET('/me/reminders', { params: { query: { vehicleId, isOpen: 'false', cursor } } }),
  );
  return useAllPages(query).data?.filter((reminder) => reminder.canReopen) ?? [];
}

/** Creates a reminder unless `id` is given. */
export function useSaveReminder(id?: string): ApiMutation<ReminderInput, Reminder> {
  return useApiMutation(['reminder'], (api, { vehicleId, ...body }, header) =>
    id
      ? api.PATCH('/me/reminders/{id}', { body, params: { path: { id } } })
      : api.POST('/me/reminders', { body: { ...body, vehicleId }, params: { header } }),
  );
}

export function useSetReminderStatus(id: string): ApiMutation<ReminderUpdate['status'], Reminder> {
  return useApiMutation(['reminder'], (api, status) =>
    api.PATCH('/me/reminders/{id}', {
      body: { status, timeZone: getDeviceTimeZone() },
      params: { path: { id } },
    }),
  );
}

export function useServicePlan(jobId: string): ApiQuery<ServicePlan> {
  return useApiQuery(createDetailKey('job', jobId, 'service-plan'), (api) =>
    api.GET('/jobs/{id}/service-plan', { params: { path: { id: jobId } } }),
  );
}

export function useUpdateServicePlan(jobId: string): ApiMutation<ServicePlanUpdate, ServicePlan> {
  return useApiMutation(['job'], (api, body) =>
    api.PATCH('/jobs/{id}/service-plan', { body, params: { path: { id: jobId } } }),
  );
}
