import { CACHE_LIFETIME_MS, createQueryClient } from '@/api/query-client';
import { createDetailKey, createListKey } from '@/api/query-keys';
import { removeExpiredJobQueries } from './open-jobs';

const CARD_KEY = createDetailKey('job', 'job-1');
const SEARCH_KEY = createListKey('job', 'jobs', { search: 'civic' });
const EXPIRED_AGE_MS = 2 * CACHE_LIFETIME_MS;

it.each([
  ['removes an expired search', SEARCH_KEY, { pages: [] }, EXPIRED_AGE_MS, 0],
  ['removes an expired closed job', CARD_KEY, { isOpen: false }, EXPIRED_AGE_MS, 0],
  ['keeps a recently downloaded closed job', CARD_KEY, { isOpen: false }, 0, 1],
  ['keeps an open job of any age', CARD_KEY, { isOpen: true }, EXPIRED_AGE_MS, 1],
])('%s', (_description, queryKey, data, ageMs, expectedQueryCount) => {
  const queryClient = createQueryClient(new Set());
  queryClient.setQueryData(queryKey, data, { updatedAt: Date.now() - ageMs });

  removeExpiredJobQueries(queryClient);

  expect(queryClient.getQueryCache().getAll()).toHaveLength(expectedQueryCount);
});
