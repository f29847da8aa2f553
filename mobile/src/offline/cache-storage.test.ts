import { deserializeQueries, serializeQueries } from './cache-storage';

function createQuery(resource, dataUpdatedAt, data = {}) {
  return {
    queryKey: [resource],
    state: { dataUpdatedAt, data: { text: 'é'.repeat(300_000), ...data } },
  };
}

const QUERIES = [
  createQuery('profile', 1),
  createQuery('job', 2, { isOpen: true }),
  ...[3, 4, 5, 6].map((dataUpdatedAt) => createQuery('customer', dataUpdatedAt)),
];

it('keeps each stored value under 2 MB', () => {
  const byteCounts = serializeQueries(QUERIES, 'current').map((value) => Buffer.byteLength(value));

  expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
});

it('discards a cache with another version', () => {
  const [json] = serializeQueries(QUERIES, 'previous');

  expect(deserializeQueries(json, 'current')).toEqual([]);
});

it('discards a cache without a version', () => {
  expect(deserializeQueries(JSON.stringify([{ queryKey: ['profile'] }]), 'current')).toEqual([]);
});

it('drops the oldest other queries before the account and open jobs', () => {
  const queries = serializeQueries(QUERIES, 'current').flatMap((json) =>
    deserializeQueries(json, 'current'),
  );

  expect(queries.map((query) => query.state.dataUpdatedAt)).toEqual([1, 2, 6, 5]);
});
