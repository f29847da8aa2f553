import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { restoreCache, saveCache } from './cache-storage';

const INDEX_KEY = 'baylight.cache.user.index';
const LARGE_TEXT = 'é'.repeat(300_000);

let queryClient;
let entries;

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

function saveQueries() {
  return saveCache(queryClient, 'user', 'current', entries);
}

async function restoreQueries(version = 'current') {
  queryClient = createQueryClient();
  entries = new Map();
  await restoreCache(queryClient, 'user', version, entries);
  return queryClient.getQueryCache().getAll();
}

/** Saves the queries, and returns the keys that the save wrote. */
async function listWrittenKeys() {
  const multiSet = jest.spyOn(AsyncStorage, 'multiSet');
  await saveQueries();
  return multiSet.mock.lastCall[0].map(([key]) => key);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await restoreQueries();
});

describe('with two stored queries', () => {
  beforeEach(async () => {
    queryClient.setQueryData(['job'], { stage: 'received' });
    queryClient.setQueryData(['customer'], { name: 'Noor' });
    await saveQueries();
  });

  it('writes only the changed query and the index', async () => {
    queryClient.setQueryData(['job'], { stage: 'ready' });

    expect(await listWrittenKeys()).toEqual(['baylight.cache.user.["job"]', INDEX_KEY]);
  });

  it('does not rewrite restored queries', async () => {
    await restoreQueries();

    expect(await listWrittenKeys()).toEqual([INDEX_KEY]);
  });

  it('restores the time of a refetch that changed no data', async () => {
    queryClient.setQueryData(['job'], { stage: 'received' }, { updatedAt: 7 });
    await saveQueries();

    await restoreQueries();

    expect(queryClient.getQueryState(['job']).dataUpdatedAt).toBe(7);
  });

  it('restores an invalidation', async () => {
    await queryClient.invalidateQueries({ queryKey: ['job'] });
    await saveQueries();

    await restoreQueries();

    expect(queryClient.getQueryState(['job']).isInvalidated).toBe(true);
  });

  it('repeats a failed write at the next save', async () => {
    queryClient.setQueryData(['job'], { stage: 'ready' });
    jest.spyOn(AsyncStorage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
    await expect(saveQueries()).rejects.toThrow('Disk full');
    await saveQueries();

    await restoreQueries();

    expect(queryClient.getQueryData(['job'])).toEqual({ stage: 'ready' });
  });

  it('deletes the values of removed queries', async () => {
    queryClient.clear();

    await saveQueries();

    expect(await AsyncStorage.getAllKeys()).toEqual([INDEX_KEY]);
  });

  it('discards a cache with another version', async () => {
    expect(await restoreQueries('next')).toEqual([]);
  });
});

it('deletes a cache without an index', async () => {
  await AsyncStorage.setItem('baylight.cache.user.0', JSON.stringify([{ queryKey: ['profile'] }]));

  await restoreQueries();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('omits a query above 1 MB', async () => {
  queryClient.setQueryData(['job'], LARGE_TEXT.repeat(2));

  expect(await listWrittenKeys()).toEqual([INDEX_KEY]);
});

it('drops the oldest other queries before the account and open jobs', async () => {
  queryClient.setQueryData(['profile'], LARGE_TEXT, { updatedAt: 1 });
  queryClient.setQueryData(['job'], { text: LARGE_TEXT, isOpen: true }, { updatedAt: 2 });
  for (const updatedAt of [3, 4, 5, 6]) {
    queryClient.setQueryData(['customer', updatedAt], LARGE_TEXT, { updatedAt });
  }
  await saveQueries();

  const queries = await restoreQueries();

  expect(queries.map((query) => query.state.dataUpdatedAt)).toEqual([1, 2, 6, 5]);
});
