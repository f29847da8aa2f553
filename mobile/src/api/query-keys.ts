import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { LiveResource } from './schema.generated';

/** Resources that have no live event of their own. */
type DerivedResource =
  | 'checklist'
  | 'customer_account'
  | 'day_load'
  | 'directory'
  | 'insights'
  | 'open_job_sync'
  | 'part_order'
  | 'review'
  | 'schedule_conflict'
  | 'slot';

/** Resources that no live event invalidates. */
type StaticResource = 'change' | 'locality' | 'payment_preview' | 'server_settings' | 'time_zone';

/** The resources that are invalidated together with each live resource. */
const DERIVED_RESOURCES: Partial<Record<LiveResource, (DerivedResource | LiveResource)[]>> = {
  booking: ['day_load', 'schedule_conflict', 'slot', 'follow_up'],
  customer: ['customer_account', 'insights', 'follow_up'],
  garage: ['checklist', 'day_load', 'directory', 'open_job_sync', 'review'],
  invoice: ['customer_account', 'insights', 'follow_up'],
  job: ['customer_account', 'insights', 'part_order', 'follow_up'],
  part: ['part_order'],
};

export const PUSH_REGISTRATION_RESOURCE = 'push-registration';

/** Roots of the queries that can change without a live event to this user. */
const UNREPORTED_RESOURCES: unknown[] = [
  'change',
  'directory',
  PUSH_REGISTRATION_RESOURCE,
  'review',
  'server_settings',
  'slot',
];

export function hasLiveEvents([resource]: QueryKey): boolean {
  return !UNREPORTED_RESOURCES.includes(resource);
}

/** For a query over many records. A change to any record of `resource` refetches it. */
export function createListKey(
  resource: LiveResource | DerivedResource | StaticResource,
  name: string,
  filter: object = {},
): QueryKey {
  return [resource, 'list', name, filter];
}

/** For a query about one record. Only a change to that record refetches it. */
export function createDetailKey(resource: LiveResource, id: string, name = 'detail'): QueryKey {
  return [resource, id, name];
}

export function hasActiveDetailQuery(
  queryClient: QueryClient,
  resource: LiveResource,
  id: string,
): boolean {
  return queryClient.getQueriesData({ queryKey: [resource, id], type: 'active' }).length > 0;
}

function hasNoData(query: Query): boolean {
  return query.state.data === undefined;
}

export async function invalidateKey(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation does not restart a first fetch, whose response may predate the change.
  await queryClient.cancelQueries({ queryKey, type: 'active', predicate: hasNoData });
  await queryClient.invalidateQueries({ queryKey });
}

/** Invalidates every query once the running first fetches have ended, so that none is cancelled. */
export async function invalidateAfterFirstFetches(queryClient: QueryClient): Promise<void> {
  await queryClient.refetchQueries(
    { fetchStatus: 'fetching', predicate: hasNoData },
    { cancelRefetch: false },
  );
  await invalidateKey(queryClient, []);
}

async function invalidateDerivedResources(
  queryClient: QueryClient,
  resource: LiveResource,
): Promise<void> {
  const derivedResources = DERIVED_RESOURCES[resource] ?? [];
  await Promise.all(derivedResources.map((name) => invalidateKey(queryClient, [name])));
}

/** Invalidates every query of `resource` and of its derived resources. */
export async function invalidateResource(
  queryClient: QueryClient,
  resource: LiveResource,
): Promise<void> {
  await Promise.all([
    invalidateKey(queryClient, [resource]),
    invalidateDerivedResources(queryClient, resource),
  ]);
}

/** Refetches the queries of `ids` first, so that lists do not delay a detail screen. */
export async function invalidateRecords(
  queryClient: QueryClient,
  resource: LiveResource,
  ids: string[],
): Promise<void> {
  if (resource === 'job_activity') {
    await Promise.all(
      ids.map((id) => invalidateKey(queryClient, createDetailKey('job', id, 'activity'))),
    );
    return;
  }
  await Promise.all(ids.map((id) => invalidateKey(queryClient, [resource, id])));
  await Promise.all([
    invalidateKey(queryClient, [resource, 'list']),
    invalidateDerivedResources(queryClient, resource),
  ]);
}
