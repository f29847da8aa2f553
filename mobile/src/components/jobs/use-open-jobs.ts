import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Job, JobSummary } from '@/api/schema.generated';
import { type ApiQuery, isServerUnreachable, replaceQueryData } from '@/api/use-api-query';
import { useAppRuntime } from '@/context/app-runtime';
import { createDownloadOptions, JOB_RESOURCE } from '@/offline/open-job-sync';
import { compareNewestFirst, listCachedOpenRecords } from '@/offline/open-jobs';
import { applyPendingMovesToList } from '@/offline/pending-job-lists';
import { usePendingCommands } from '@/offline/use-command-queue';
import { sortByPromisedTime } from './job-rules';

function useCachedOpenJobs(): Job[] {
  const { queryClient } = useAppRuntime();
  const subscribeToCache = useCallback(
    (onChange: () => void) => {
      let isScheduled = false;
      // A download updates hundreds of entries in one task, and each `onChange` reads them all.
      return queryClient.getQueryCache().subscribe(({ type, query }) => {
        if (
          !isScheduled &&
          query.queryKey[0] === 'job' &&
          (type === 'updated' || type === 'removed')
        ) {
          isScheduled = true;
          queueMicrotask(() => {
            isScheduled = false;
            onChange();
          });
        }
      });
    },
    [queryClient],
  );
  const listOpenJobs = useShallow((client: QueryClient) =>
    listCachedOpenRecords<Job>(client, 'detail'),
  );
  return useSyncExternalStore(subscribeToCache, () => listOpenJobs(queryClient));
}

/** Every open job at `locationId`, by promised time. Undefined selects all locations. */
export function useOpenJobs(locationId: string | undefined): ApiQuery<JobSummary[]> {
  const runtime = useAppRuntime();
  const cachedJobs = useCachedOpenJobs();
  const commands = usePendingCommands();
  const jobs = useMemo(() => {
    const locationJobs = cachedJobs
      .filter((job) => locationId === undefined || job.locationId === locationId)
      .sort(compareNewestFirst);
    const filter = { locationId, isOpen: 'true' } as const;
    return sortByPromisedTime(
      applyPendingMovesToList(runtime.queryClient, locationJobs, filter, commands) ?? [],
    );
  }, [runtime, cachedJobs, locationId, commands]);
  // Provides the status of the download, which `useOpenJobSync` keeps current.
  const query = useQuery({
    ...createDownloadOptions(runtime, JOB_RESOURCE),
    refetchOnMount: false,
    select: (): JobSummary[] => [],
  });
  const isAvailable = query.data !== undefined || (isServerUnreachable(query) && jobs.length > 0);
  return replaceQueryData(query, isAvailable ? jobs : undefined);
}
