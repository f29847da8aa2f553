import type { JobSummary } from '@/api/schema.generated';
import { findRunningTimer, getTimerSeconds, isOvernightTimer } from '@/lib/timer-rules';
import type { Command } from './commands';

function applyTimerCommand<Job extends JobSummary>(
  job: Job,
  { type, jobId, staffId, createdAt }: Command<'start_timer' | 'stop_timer'>,
): Job {
  const tappedAt = new Date(createdAt);
  const timer = findRunningTimer(job, staffId);
  const otherTimers = job.runningTimers.filter((otherTimer) => otherTimer !== timer);
  const isCounted = timer && !isOvernightTimer(timer, job.timeZone, tappedAt);
  if (type === 'start_timer' && jobId === job.id) {
    const newTimer = { mechanicId: staffId, startedAt: createdAt };
    return isCounted ? job : { ...job, runningTimers: [...otherTimers, newTimer] };
  }
  if (!timer || (type === 'stop_timer' && jobId !== job.id)) {
    return job;
  }
  const clockedSeconds = job.clockedSeconds + (isCounted ? getTimerSeconds(timer, tappedAt) : 0);
  return { ...job, clockedSeconds, runningTimers: otherTimers };
}

/** Returns `job` as it will be after the queued timer commands, including starts on other jobs. */
export function applyPendingTimers<Job extends JobSummary>(job: Job, commands: Command[]): Job {
  return commands
    .filter((command) => command.type === 'start_timer' || command.type === 'stop_timer')
    .reduce(applyTimerCommand<Job>, job);
}
