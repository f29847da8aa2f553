import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { LiveResource } from './schema.generated';

/** For a query over many records. A change to any record of `resource` refetches it. */
export function createListKey(resource: LiveResource, name: string, filter: object = {}): QueryKey {
  return [resource, 'list', name, filter];
}

/** For a query about one record. Only a change to that record refetches it. */
export function createDetailKey(resource: LiveResource, id: string, name = 'detail'): QueryKey {
  return [resource, id, name];
}

export async function invalidateKey(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation does not restart a first fetch, whose response may predate the change.
  await queryClient.cancelQueries({
    queryKey,
    type: 'active',
    predicate: (query: Query) => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
}

/** Lists wait for the record's own queries, so that hidden tabs do not delay an open detail screen. */
export async function invalidateRecord(
  queryClient: QueryClient,
  resource: LiveResource,
  id: string,
): Promise<void> {
  await invalidateKey(queryClient, [resource, id]);
  await invalidateKey(queryClient, [resource, 'list']);
}
