import { useEffect } from 'react';
import type { PagedQuery } from './use-api-query';

/** Loads the remaining pages of `query`, for a view that does not page by scrolling. */
export function useAllPages<Item>(query: PagedQuery<Item>): PagedQuery<Item> {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (data && hasNextPage && !isFetching && !isError) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}
