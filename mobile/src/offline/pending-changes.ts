import type { JobSummary } from '@/api/schema.generated';
import type { Command } from './commands';
import { applyPendingTimers } from './pending-timers';

/** Returns the job as it will be after its queued moves and timer commands. The cache holds only server data. */
export function applyPendingMoves<Job extends JobSummary>(job: Job, commands: Command[]): Job {
  return commands
    .filter((command) => command.type === 'move_stage')
    .filter((command) => command.jobId === job.id)
    .reduce(
      (movedJob, { body: { stage }, createdAt }) => {
        const isOpen = stage !== 'delivered' && stage !== 'cancelled';
        return {
          ...movedJob,
          stage,
          isOpen,
          isWaitingForParts: movedJob.isWaitingForParts && isOpen && stage !== 'ready',
          stageChangedAt: createdAt,
          deliveredAt: stage === 'delivered' ? createdAt : null,
        };
      },
      applyPendingTimers(job, commands),
    );
}

export function hasPendingChanges(jobId: string, commands: Command[]): boolean {
  return commands.some((command) => 'jobId' in command && command.jobId === jobId);
}
