import { createListKey } from './query-keys';
import type { Service, ServiceInput, ServiceUpdate } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type ListFilter, type PagedQuery, usePagedQuery } from './use-api-query';

const PAGE_SIZE = 100;

export function useServices(filter: ListFilter<'listServices'> = {}): PagedQuery<Service> {
  return usePagedQuery(createListKey('service', 'services', filter), (api, cursor) =>
    api.GET('/services', { params: { query: { ...filter, cursor, limit: PAGE_SIZE } } }),
  );
}

/** The most frequent `labourRate` of the offered services. Undefined while there is none. */
export function useDefaultLabourRate(): number | undefined {
  const rates = useServices().data?.map(({ labourRate }) => labourRate) ?? [];
  const countServices = (rate: number): number => rates.filter((value) => value === rate).length;
  return [...new Set(rates)].sort(
    (first, second) => countServices(second) - countServices(first),
  )[0];
}

export function useCreateService(): ApiMutation<ServiceInput, Service> {
  return useApiMutation(['service'], (api, body, header) =>
    api.POST('/services', { body, params: { header } }),
  );
}

export function useUpdateService(): ApiMutation<ServiceUpdate & { id: string }, Service> {
  return useApiMutation(['service'], (api, { id, ...body }) =>
    api.PATCH('/services/{id}', { body, params: { path: { id } } }),
  );
}
