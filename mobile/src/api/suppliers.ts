import { createListKey } from './query-keys';
import type {
  Supplier,
  SupplierAssignment,
  SupplierInput,
  SupplierUpdate,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-api-query';

export function useSuppliers(): PagedQuery<Supplier> {
  return usePagedQuery(createListKey('part', 'suppliers'), (api) => api.GET('/suppliers'));
}

export function useCreateSupplier(): ApiMutation<SupplierInput, Supplier> {
  return useApiMutation(['part'], (api, body, header) =>
    api.POST('/suppliers', { body, params: { header } }),
  );
}

export function useUpdateSupplier(): ApiMutation<SupplierUpdate & { id: string }, Supplier> {
  return useApiMutation(['part'], (api, { id, ...body }) =>
    api.PATCH('/suppliers/{id}', { body, params: { path: { id } } }),
  );
}

export function useAssignSupplier(): ApiMutation<SupplierAssignment, unknown> {
  return useApiMutation(['part'], (api, body) => api.PUT('/order-suggestions/supplier', { body }));
}
