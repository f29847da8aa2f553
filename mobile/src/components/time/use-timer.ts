import type { JobSummary } from '@/api/schema.generated';
import { useCurrentUser } from '@/context/account-context';
import { useAppRuntime } from '@/context/app-runtime';
import { searchCachedOpenJobs } from '@/offline/open-jobs';
import { applyPendingTimers } from '@/offline/pending-timers';
import { useEnqueueCommand, usePendingCommands } from '@/offline/use-command-queue';
import { findRunningTimer } from '@/lib/timer-rules';

interface Timer {
  isRunning: boolean;
  startTimer: () => Promise<void>;
  stopTimer: () => Promise<void>;
}

/** The signed-in user's timer on `job`. */
export function useTimer(job: JobSummary): Timer {
  const { queryClient } = useAppRuntime();
  const staffId = useCurrentUser().staff?.id ?? '';
  const commands = usePendingCommands();
  const enqueueCommand = useEnqueueCommand();

  function enqueueTimerCommand(
    type: 'start_timer' | 'stop_timer',
    { id, number }: JobSummary,
  ): Promise<void> {
    return enqueueCommand({ type, subject: number, jobId: id, staffId });
  }

  async function startTimer(): Promise<void> {
    const previousJob = searchCachedOpenJobs(queryClient, {}).find((openJob) =>
      findRunningTimer(applyPendingTimers(openJob, commands), staffId),
    );
    // A separate command, so that the previous timer also stops if the server refuses the start.
    if (previousJob) {
      await enqueueTimerCommand('stop_timer', previousJob);
    }
    await enqueueTimerCommand('start_timer', job);
  }

  return {
    isRunning: findRunningTimer(job, staffId) !== undefined,
    startTimer,
    stopTimer: () => enqueueTimerCommand('stop_timer', job),
  };
}
