import { createDetailKey } from './query-keys';
import type { JobProfit } from './schema.generated';
import { type ApiQuery, type QueryOptions, useApiQuery } from './use-api-query';

export function useJobProfit(id: string, options: QueryOptions): ApiQuery<JobProfit> {
  return useApiQuery(
    createDetailKey('job', id, 'profit'),
    (api) => api.GET('/jobs/{id}/profit', { params: { path: { id } } }),
    options,
  );
}
