import type { ReactElement } from 'react';
import { useJob } from '@/api/jobs';
import type { Job, JobSummary } from '@/api/schema.generated';
import { formatMoveLabel } from '@/components/jobs/job-messages';
import { Button, type ButtonProps } from '@/components/ui/button';
import { getAdjacentStages } from '../job-card/adjacent-stages';
import { useStageActions } from '../job-card/use-stage-actions';

type ButtonOverrides = Partial<Omit<ButtonProps, 'onPress'>> & { onMoved?: () => Promise<void> };

function LoadedButton({
  job,
  onMoved,
  ...overrides
}: ButtonOverrides & { job: Job }): ReactElement {
  const { moveForward, moveSheet } = useStageActions(job);
  const { nextStage } = getAdjacentStages(job);
  return (
    <>
      {nextStage && (
        <Button
          label={formatMoveLabel(nextStage)}
          {...overrides}
          onPress={async () => {
            await moveForward(nextStage);
            await onMoved?.();
          }}
        />
      )}
      {moveSheet}
    </>
  );
}

/** Loads the stage sequence of `job`. It is disabled while the loaded stage differs from the listed one. */
export function NextStageButton({
  job,
  ...overrides
}: ButtonOverrides & { job: JobSummary }): ReactElement | null {
  const { data: loadedJob } = useJob(job.id);
  return loadedJob ? (
    <LoadedButton job={loadedJob} isDisabled={loadedJob.stage !== job.stage} {...overrides} />
  ) : null;
}
