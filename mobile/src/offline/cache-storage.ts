import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  dehydrate,
  type DehydratedState,
  hashKey,
  hydrate,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { isRejection } from '@/api/api-error';

const KEY_PREFIX = 'baylight.cache.';

/** The queries that the app needs to start, and to record an inspection, while offline. */
const REQUIRED_RESOURCES: unknown[] = ['profile', 'garage', 'checklist'];

// On Android, AsyncStorage holds 6 MB in total and cannot read a value above 2 MB.
const MAX_CACHE_BYTES = 3_000_000;
const MAX_VALUE_BYTES = 1_000_000;

type CachedQuery = DehydratedState['queries'][number];

/** Holds the state that changes without the data, so that a refetch does not rewrite the values. */
interface CacheIndex {
  version: string;
  queries: [queryKey: QueryKey, dataUpdatedAt: number, isInvalidated: boolean][];
}

/** The result of the last save or restore, by storage key. An evicted query is not `isStored`. */
export type CacheEntries = Map<string, { data: unknown; byteCount: number; isStored: boolean }>;

function getIndexKey(userId: string): string {
  return `${KEY_PREFIX}${userId}.index`;
}

function getValueKey(userId: string, queryHash: string): string {
  return `${KEY_PREFIX}${userId}.${queryHash}`;
}

/** Returns the eviction priority: 2 for `REQUIRED_RESOURCES`, 1 for open jobs, otherwise 0. */
function getPriority({ queryKey: [resource], state: { data } }: CachedQuery): number {
  if (REQUIRED_RESOURCES.includes(resource)) {
    return 2;
  }
  const isOpenJob = typeof data === 'object' && data !== null && 'isOpen' in data && data.isOpen;
  return isOpenJob ? 1 : 0;
}

function listQueriesByPriority(queryClient: QueryClient): CachedQuery[] {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state }) => state.data !== undefined && !isRejection(state.error),
  });
  return queries.sort(
    (first, second) =>
      getPriority(second) - getPriority(first) ||
      second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
}

/** Omits the error, because a failed refetch must not hide the data after a restart. */
function serializeQuery(query: CachedQuery): string {
  return JSON.stringify({ ...query, state: { ...query.state, status: 'success', error: null } });
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/**
 * Writes the index and the queries whose data differs from `entries`, which it updates. Above the
 * size limits, it evicts by lowest priority, then by age.
 */
export async function saveCache(
  queryClient: QueryClient,
  userId: string,
  version: string,
  entries: CacheEntries = new Map(),
): Promise<void> {
  const previousEntries = new Map(entries);
  const index: CacheIndex = { version, queries: [] };
  const changedValues: [string, string][] = [];
  let totalByteCount = 0;
  entries.clear();
  for (const query of listQueriesByPriority(queryClient)) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    const key = getValueKey(userId, query.queryHash);
    const previousEntry = previousEntries.get(key);
    // Structural sharing keeps the reference of data that a refetch did not change.
    const unchangedEntry = previousEntry?.data === data ? previousEntry : undefined;
    const json = unchangedEntry ? '' : serializeQuery(query);
    const byteCount = unchangedEntry?.byteCount ?? countBytes(json);
    const isStored = byteCount <= MAX_VALUE_BYTES && totalByteCount + byteCount <= MAX_CACHE_BYTES;
    entries.set(key, { data, byteCount, isStored });
    if (isStored) {
      totalByteCount += byteCount;
      index.queries.push([query.queryKey, dataUpdatedAt, isInvalidated]);
    }
    if (isStored && !unchangedEntry?.isStored) {
      changedValues.push([key, json || serializeQuery(query)]);
    }
  }
  const evictedKeys = [...previousEntries]
    .filter(([key, { isStored }]) => isStored && !entries.get(key)?.isStored)
    .map(([key]) => key);
  try {
    // Both start before the first await, so that a later `deleteCache` runs after them.
    await Promise.all([
      AsyncStorage.multiRemove(evictedKeys),
      AsyncStorage.multiSet([...changedValues, [getIndexKey(userId), JSON.stringify(index)]]),
    ]);
  } catch (error) {
    // No query has undefined data, so the next save writes or removes these keys again.
    for (const key of [...evictedKeys, ...changedValues.map(([changedKey]) => changedKey)]) {
      entries.set(key, { data: undefined, byteCount: 0, isStored: true });
    }
    throw error;
  }
}

async function listKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** Hydrates the queries stored with `version`, adds them to `entries`, and deletes all others. */
export async function restoreCache(
  queryClient: QueryClient,
  userId: string,
  version: string,
  entries: CacheEntries,
): Promise<void> {
  const values = new Map(await AsyncStorage.multiGet(await listKeys()));
  const indexKey = getIndexKey(userId);
  const index: CacheIndex | null = JSON.parse(values.get(indexKey) ?? 'null');
  const indexedQueries = index?.version === version ? index.queries : [];
  const queries: CachedQuery[] = [];
  for (const [queryKey, dataUpdatedAt, isInvalidated] of indexedQueries) {
    const key = getValueKey(userId, hashKey(queryKey));
    const json = values.get(key);
    if (json) {
      const query: CachedQuery = JSON.parse(json);
      entries.set(key, { data: query.state.data, byteCount: countBytes(json), isStored: true });
      queries.push({ ...query, state: { ...query.state, dataUpdatedAt, isInvalidated } });
    }
  }
  hydrate(queryClient, { queries });
  await AsyncStorage.multiRemove(
    [...values.keys()].filter((key) => key !== indexKey && !entries.has(key)),
  );
}

export async function deleteCache(): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys());
}
