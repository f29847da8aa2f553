import type { JobSummary } from '@/api/schema.generated';
import type { Command } from './commands';

/** Returns the job as it will be after its queued moves. The cache itself holds only server data. */
export function applyPendingMoves<Job extends JobSummary>(job: Job, commands: Command[]): Job {
  const moves = commands
    .filter((command) => command.type === 'move_stage')
    .filter((command) => command.jobId === job.id);
  const stage = moves.at(-1)?.body.stage;
  return stage ? { ...job, stage, isOpen: stage !== 'delivered' && stage !== 'cancelled' } : job;
}

export function hasPendingChanges(jobId: string, commands: Command[]): boolean {
  return commands.some((command) => 'jobId' in command && command.jobId === jobId);
}
