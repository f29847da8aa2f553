import type { QueryClient } from '@tanstack/react-query';
import { createDetailKey } from '@/api/query-keys';
import type { Job, JobSummary } from '@/api/schema.generated';
import type { ListFilter } from '@/api/use-api-query';
import type { Command } from './commands';
import { compareNewestFirst, matchesFilter } from './open-jobs';
import { applyPendingMoves } from './pending-changes';

/** Returns the cached jobs that have a queued move, with their moves applied. */
function listMovedJobs(queryClient: QueryClient, commands: Command[]): Job[] {
  const moves = commands.filter((command) => command.type === 'move_stage');
  return [...new Set(moves.map(({ jobId }) => jobId))]
    .flatMap((jobId) => queryClient.getQueryData<Job>(createDetailKey('job', jobId)) ?? [])
    .map((job) => applyPendingMoves(job, commands));
}

/** Returns `jobs`, the server's result for `filter`, as it will be after the queued moves. */
export function applyPendingMovesToList(
  queryClient: QueryClient,
  jobs: JobSummary[] | undefined,
  filter: ListFilter<'listJobs'>,
  commands: Command[],
): JobSummary[] | undefined {
  const remainingJobs = jobs
    ?.map((job) => applyPendingMoves(job, commands))
    .filter((job) => matchesFilter(job, { stage: filter.stage, isOpen: filter.isOpen }));
  // A move adds a job only to a list that is filtered by `stage` or `isOpen`.
  const movedJobs = (filter.stage ?? filter.isOpen) ? listMovedJobs(queryClient, commands) : [];
  const addedJobs = movedJobs.filter(
    (job) => matchesFilter(job, filter) && !jobs?.some(({ id }) => id === job.id),
  );
  return addedJobs.length === 0
    ? remainingJobs
    : [...addedJobs, ...(remainingJobs ?? [])].sort(compareNewestFirst);
}
