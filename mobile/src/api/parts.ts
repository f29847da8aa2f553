import { useAppRuntime } from '@/context/app-runtime';
import { readData } from './client';
import { createDetailKey, createListKey } from './query-keys';
import type {
  Part,
  PartInput,
  PartUpdate,
  PriceProposal,
  StockCountInput,
  StockMove,
  StockMoveInput,
  StockTransferInput,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  type ListFilter,
  type PagedQuery,
  type QueryOptions,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

export function useParts(
  filter: ListFilter<'listParts'>,
  options?: QueryOptions,
): PagedQuery<Part> {
  return usePagedQuery(
    createListKey('part', 'parts', filter),
    (api, cursor) => api.GET('/parts', { params: { query: { ...filter, cursor } } }),
    options,
  );
}

/** Returns a function that fetches the first page of parts, without the cache. */
export function usePartLookup(): (query: ListFilter<'listParts'>) => Promise<Part[]> {
  const { api } = useAppRuntime();
  return async (query) => (await readData(api.GET('/parts', { params: { query } }))).items;
}

export function usePriceProposal(
  query: ListFilter<'getPriceProposal'>,
  options: QueryOptions,
): ApiQuery<PriceProposal> {
  return useApiQuery(
    createListKey('garage', 'price-proposal', query),
    (api) => api.GET('/price-proposal', { params: { query } }),
    options,
  );
}

export function usePart(id: string): ApiQuery<Part> {
  return useApiQuery(createDetailKey('part', id), (api) =>
    api.GET('/parts/{id}', { params: { path: { id } } }),
  );
}

export function useStockMoves(id: string): PagedQuery<StockMove> {
  return usePagedQuery(createDetailKey('part', id, 'stock-moves'), (api, cursor) =>
    api.GET('/parts/{id}/stock-moves', { params: { path: { id }, query: { cursor } } }),
  );
}

export function useCreatePart(): ApiMutation<PartInput, Part> {
  return useApiMutation(['part'], (api, body, header) =>
    api.POST('/parts', { body, params: { header } }),
  );
}

export function useUpdatePart(id: string): ApiMutation<PartUpdate, Part> {
  return useApiMutation(['part'], (api, body) =>
    api.PATCH('/parts/{id}', { body, params: { path: { id } } }),
  );
}

export function useCreateStockMove(id: string): ApiMutation<StockMoveInput, Part> {
  return useApiMutation(['part'], (api, body, header) =>
    api.POST('/parts/{id}/stock-moves', { body, params: { path: { id }, header } }),
  );
}

export function useRecordStockCount(id: string): ApiMutation<StockCountInput, Part> {
  return useApiMutation(['part'], (api, body, header) =>
    api.POST('/parts/{id}/stock-counts', { body, params: { path: { id }, header } }),
  );
}

export function useTransferStock(id: string): ApiMutation<StockTransferInput, Part> {
  return useApiMutation(['part', 'job'], (api, body, header) =>
    api.POST('/parts/{id}/transfers', { body, params: { path: { id }, header } }),
  );
}
