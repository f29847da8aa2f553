import { createDetailKey, invalidateKey, invalidateRecords } from '@/api/query-keys';
import type { Job } from '@/api/schema.generated';
import type { CommandContext } from './command-handler';

/** Caches the response of a command. A replayed queue refetches the lists once, at its end. */
export async function cacheJobResponse(
  job: Job,
  { queryClient, isLastOfType }: CommandContext,
): Promise<void> {
  // Only an existing entry is replaced: after a sign-out the cache must stay empty.
  queryClient.setQueriesData({ queryKey: createDetailKey('job', job.id) }, job);
  await (isLastOfType()
    ? invalidateRecords(queryClient, 'job', [job.id])
    : invalidateKey(queryClient, ['job', job.id]));
}
