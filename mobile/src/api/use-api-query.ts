import {
  CancelledError,
  keepPreviousData,
  type QueryKey,
  type QueryObserverBaseResult,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use } from 'react';
import { useAppRuntime } from '@/context/app-runtime';
import { HiddenTabContext } from '@/context/hidden-tab-context';
import { hasErrorCode } from './api-error';
import { type ApiClient, type ApiResponse, readData } from './client';
import type { operations } from './schema.generated';

export type ApiQuery<Data> = UseQueryResult<Data>;

/** `data` holds the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** The query parameters of an operation, without those of paging. */
export type ListFilter<OperationId extends keyof operations> = Omit<
  NonNullable<operations[OperationId]['parameters']['query']>,
  'cursor' | 'limit'
>;

export interface QueryOptions {
  enabled?: boolean;
  staleTime?: number;
  placeholderData?: typeof keepPreviousData;
  refetchInterval?: number;
}

/** Their tabs keep the lists current while hidden, for offline use. */
const OFFLINE_RESOURCES: unknown[] = ['customer', 'part', 'vehicle', 'booking', 'reminder'];

/** A hidden tab's queries keep their data, and refetch when the tab is selected again. */
function useIsQueryEnabled([resource]: QueryKey, { enabled = true }: QueryOptions): boolean {
  const isHiddenTab = use(HiddenTabContext);
  return enabled && (!isHiddenTab || OFFLINE_RESOURCES.includes(resource));
}

export function useApiQuery<Data>(
  queryKey: QueryKey,
  sendRequest: (api: ApiClient) => ApiResponse<Data>,
  options: QueryOptions = {},
): ApiQuery<Data> {
  const { api } = useAppRuntime();
  const enabled = useIsQueryEnabled(queryKey, options);
  return useQuery({ queryKey, queryFn: () => readData(sendRequest(api)), ...options, enabled });
}

/** Keeps the previous items on screen while a changed filter loads. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  sendRequest: (
    api: ApiClient,
    cursor?: string,
  ) => ApiResponse<{ items: Item[]; nextCursor: string | null }>,
  options: QueryOptions = {},
): PagedQuery<Item> {
  const { api } = useAppRuntime();
  const enabled = useIsQueryEnabled(queryKey, options);
  return useInfiniteQuery({
    queryKey,
    queryFn(context) {
      const cursor = context.pageParam || undefined;
      // A cancelled refetch would otherwise download every remaining page. The first page does not
      // read `signal`, because reading it discards the response when the screen unmounts.
      if (cursor && context.signal.aborted) {
        throw new CancelledError();
      }
      return readData(sendRequest(api, cursor));
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    ...options,
    enabled,
  });
}

/** True while `query` waits for a connection, or after its request did not reach the server. */
export function isServerUnreachable(
  query: Pick<QueryObserverBaseResult, 'isPaused' | 'error'>,
): boolean {
  return query.isPaused || hasErrorCode(query.error, 'NETWORK_ERROR', 'TIMEOUT');
}

/** Returns `query` with data that is derived on the device. */
export function replaceQueryData<Query extends { data: unknown }>(
  query: Query,
  data: Query['data'],
): Query {
  return { ...query, data, isPlaceholderData: false };
}

/**
 * Returns `query` with `listedData`, its entry in `listQuery`, if that is newer than its cached data.
 * A successful fetch of the mounted `query` ends the substitution.
 */
export function applyListFallback<Query extends QueryObserverBaseResult>(
  query: Query,
  listQuery: QueryObserverBaseResult,
  listedData: Query['data'],
): Query {
  const isCurrent = query.isFetchedAfterMount && !query.isError;
  const isListNewer = listedData !== undefined && listQuery.dataUpdatedAt > query.dataUpdatedAt;
  return isListNewer && !isCurrent ? replaceQueryData(query, listedData) : query;
}
