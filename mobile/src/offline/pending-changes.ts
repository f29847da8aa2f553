import type { JobSummary } from '@/api/schema.generated';
import type { Command } from './commands';

/** Returns the job as it will be after its queued moves. The cache itself holds only server data. */
export function applyPendingMoves<Job extends JobSummary>(job: Job, commands: Command[]): Job {
  const stages = commands.flatMap((command) =>
    command.type === 'move_stage' && command.jobId === job.id ? command.body.stage : [],
  );
  const stage = stages.at(-1);
  return stage ? { ...job, stage, isOpen: stage !== 'delivered' && stage !== 'cancelled' } : job;
}

export function hasPendingChanges(jobId: string, commands: Command[]): boolean {
  return commands.some((command) => 'jobId' in command && command.jobId === jobId);
}
