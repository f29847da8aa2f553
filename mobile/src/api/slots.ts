import { createListKey } from './query-keys';
import type { SlotList } from './schema.generated';
import { type ApiQuery, type ListFilter, type QueryOptions, useApiQuery } from './use-api-query';

export function useSlots(
  id: string,
  query: ListFilter<'listOpenSlots'>,
  options?: QueryOptions,
): ApiQuery<SlotList> {
  return useApiQuery(
    createListKey('slot', 'open', { id, ...query }),
    (api) => api.GET('/locations/{id}/slots', { params: { path: { id }, query } }),
    options,
  );
}
