import { createListKey } from './query-keys';
import type { Insights } from './schema.generated';
import { type ApiQuery, type ListFilter, type QueryOptions, useApiQuery } from './use-api-query';

export function useInsights(
  query: ListFilter<'getInsights'>,
  options: QueryOptions,
): ApiQuery<Insights> {
  return useApiQuery(
    createListKey('insights', 'summary', query),
    (api) => api.GET('/insights', { params: { query } }),
    options,
  );
}
