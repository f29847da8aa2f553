import { createListKey } from './query-keys';
import type {
  OrderCounts,
  OrderStatusInput,
  OrderSuggestions,
  PartOrder,
  PartOrdersInput,
  PartOrderUpdate,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  type ListFilter,
  type PagedQuery,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

export function usePartOrders(filter: ListFilter<'listPartOrders'>): PagedQuery<PartOrder> {
  return usePagedQuery(createListKey('part_order', 'orders', filter), (api, cursor) =>
    api.GET('/part-orders', { params: { query: { ...filter, cursor } } }),
  );
}

export function useJobPartOrders(id: string): PagedQuery<PartOrder> {
  return usePagedQuery(createListKey('part_order', 'job', { id }), (api) =>
    api.GET('/jobs/{id}/part-orders', { params: { path: { id } } }),
  );
}

export function useOrderCounts(locationId?: string): ApiQuery<OrderCounts> {
  return useApiQuery(createListKey('part_order', 'counts', { locationId }), (api) =>
    api.GET('/part-orders/counts', { params: { query: { locationId } } }),
  );
}

export function useOrderSuggestions(locationId?: string): ApiQuery<OrderSuggestions> {
  return useApiQuery(createListKey('part_order', 'suggestions', { locationId }), (api) =>
    api.GET('/order-suggestions', { params: { query: { locationId } } }),
  );
}

export function useCreatePartOrders(): ApiMutation<PartOrdersInput, unknown> {
  return useApiMutation(['part', 'job'], (api, body, header) =>
    api.POST('/part-orders', { body, params: { header } }),
  );
}

export function useUpdatePartOrder(id: string): ApiMutation<PartOrderUpdate, PartOrder> {
  return useApiMutation(['part', 'job'], (api, body) =>
    api.PATCH('/part-orders/{id}', { body, params: { path: { id } } }),
  );
}

export function useChangeOrderStatus({
  id,
  status,
}: PartOrder): ApiMutation<Omit<OrderStatusInput, 'expectedStatus'>, PartOrder> {
  return useApiMutation(['part', 'job'], (api, input, header) =>
    api.POST('/part-orders/{id}/status', {
      body: { ...input, expectedStatus: status },
      params: { path: { id }, header },
    }),
  );
}

export function useEmailPartOrder(id: string): ApiMutation<void, unknown> {
  return useApiMutation(['part'], (api) =>
    api.POST('/part-orders/{id}/email', { params: { path: { id } } }),
  );
}
