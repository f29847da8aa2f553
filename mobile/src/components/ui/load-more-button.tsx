import type { ReactElement } from 'react';
import type { PagedQuery } from '@/api/use-api-query';
import { Button } from './button';

interface LoadMoreButtonProps {
  query: PagedQuery<unknown>;
  label: string;
}

/** Loads the next page of a list that is not a `PagedList`. Renders nothing on the last page. */
export function LoadMoreButton({ query, label }: LoadMoreButtonProps): ReactElement | null {
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button label={label} variant="secondary" isCompact onPress={() => query.fetchNextPage()} />
  );
}
