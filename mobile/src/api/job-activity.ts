import { createDetailKey } from './query-keys';
import type { JobActivity } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type ApiQuery, useApiQuery } from './use-api-query';

export function useJobActivity(id: string): ApiQuery<JobActivity> {
  return useApiQuery(createDetailKey('job', id, 'activity'), (api) =>
    api.GET('/jobs/{id}/activity', { params: { path: { id } } }),
  );
}

export function useResendNotification(id: string): ApiMutation<string, void> {
  return useApiMutation(['job'], (api, notificationId) =>
    api.POST('/jobs/{id}/notifications/{notificationId}/resend', {
      params: { path: { id, notificationId } },
    }),
  );
}
