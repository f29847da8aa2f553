import { QueryClient, QueryObserver } from '@tanstack/react-query';
import {
  createListKey,
  invalidateAfterFirstFetches,
  invalidateRecords,
  invalidateResource,
} from './query-keys';

describe.each([
  ['invalidateRecords', invalidateRecords],
  ['invalidateResource', invalidateResource],
])('%s', (_name, invalidateQueries) => {
  it.each([
    ['booking', 'slot', true],
    ['booking', 'schedule_conflict', true],
    ['garage', 'checklist', true],
    ['garage', 'directory', true],
    ['garage', 'open_job_sync', true],
    ['garage', 'review', true],
    ['job', 'insights', true],
    ['job', 'open_job_sync', false],
  ])('for %s sets isInvalidated of %s to %s', async (changedResource, resource, expected) => {
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    const queryKey = createListKey(resource, 'all');
    queryClient.setQueryData(queryKey, []);

    await invalidateQueries(queryClient, changedResource, ['record-id']);

    expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(expected);
  });
});

it('invalidateAfterFirstFetches stores a first response before it refetches', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryFn = jest.fn().mockResolvedValueOnce('first').mockResolvedValueOnce('second');
  const options = { queryKey: ['job'], queryFn, notifyOnChangeProps: ['data'] };
  const observedData = [];
  new QueryObserver(queryClient, options).subscribe(({ data }) => observedData.push(data));

  await invalidateAfterFirstFetches(queryClient);

  expect(observedData).toEqual(['first', 'second']);
});
