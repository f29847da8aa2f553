import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, type DehydratedState, hydrate, type QueryClient } from '@tanstack/react-query';
import { isRejection } from '@/api/api-error';

const KEY_PREFIX = 'baylight.cache.';

/** The queries that the app needs to start, and to record an inspection, while offline. */
const REQUIRED_RESOURCES: unknown[] = ['profile', 'garage', 'checklist'];

// On Android, AsyncStorage holds 6 MB in total and cannot read a value above 2 MB.
const MAX_CACHE_BYTES = 3_000_000;
const MAX_VALUE_BYTES = 1_000_000;

type CachedQuery = DehydratedState['queries'][number];

interface CacheChunk {
  version: string;
  queries: CachedQuery[];
}

/** Returns the eviction priority: 2 for `REQUIRED_RESOURCES`, 1 for open jobs, otherwise 0. */
function getPriority({ queryKey: [resource], state: { data } }: CachedQuery): number {
  if (REQUIRED_RESOURCES.includes(resource)) {
    return 2;
  }
  const isOpenJob = typeof data === 'object' && data !== null && 'isOpen' in data && data.isOpen;
  return isOpenJob ? 1 : 0;
}

/** Returns `CacheChunk` JSON within the size limits. Evicts by lowest priority, then by age. */
export function serializeQueries(queries: CachedQuery[], version: string): string[] {
  const encoder = new TextEncoder();
  const chunks: { items: string[]; byteCount: number }[] = [];
  let totalByteCount = 0;
  const sortedQueries = [...queries].sort(
    (first, second) =>
      getPriority(second) - getPriority(first) ||
      second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  for (const query of sortedQueries) {
    // A failed refetch must not hide the data after a restart.
    const json = JSON.stringify({
      ...query,
      state: { ...query.state, status: 'success', error: null },
    });
    const byteCount = encoder.encode(json).length;
    if (byteCount > MAX_VALUE_BYTES || totalByteCount + byteCount > MAX_CACHE_BYTES) {
      continue;
    }
    totalByteCount += byteCount;
    const chunk = chunks.find((candidate) => candidate.byteCount + byteCount <= MAX_VALUE_BYTES);
    if (chunk) {
      chunk.items.push(json);
      chunk.byteCount += byteCount;
    } else {
      chunks.push({ items: [json], byteCount });
    }
  }
  return chunks.map(
    ({ items }) => `{"version":${JSON.stringify(version)},"queries":[${items.join()}]}`,
  );
}

/** Returns no queries unless `json` was stored with `expectedVersion`. */
export function deserializeQueries(json: string, expectedVersion: string): CachedQuery[] {
  const { version, queries }: CacheChunk = JSON.parse(json);
  return version === expectedVersion ? queries : [];
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function saveCache(
  queryClient: QueryClient,
  userId: string,
  version: string,
): Promise<void> {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state }) => state.data !== undefined && !isRejection(state.error),
  });
  const entries = serializeQueries(queries, version).map((value, index): [string, string] => [
    `${KEY_PREFIX}${userId}.${index}`,
    value,
  ]);
  if (entries.length > 0) {
    await AsyncStorage.multiSet(entries);
  }
  const storedKeys = await listKeys(KEY_PREFIX);
  await AsyncStorage.multiRemove(
    storedKeys.filter((storedKey) => !entries.some(([key]) => key === storedKey)),
  );
}

export async function restoreCache(
  queryClient: QueryClient,
  userId: string,
  version: string,
): Promise<void> {
  for (const [, value] of await AsyncStorage.multiGet(await listKeys(KEY_PREFIX + userId))) {
    hydrate(queryClient, { queries: deserializeQueries(value ?? '{}', version) });
  }
}

export async function deleteCache(): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(KEY_PREFIX));
}
