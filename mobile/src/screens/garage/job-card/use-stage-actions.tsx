import { type ReactElement, useState } from 'react';
import type { Job, Stage, StageMoveInput } from '@/api/schema.generated';
import { useStockConfirmation } from '@/components/inventory/use-stock-confirmation';
import { useTimer } from '@/components/time/use-timer';
import { OPEN_STAGES, STAGE_APPEARANCE } from '@/constants/stages';
import { showSuccessToast } from '@/lib/toasts';
import { useEnqueueCommand } from '@/offline/use-command-queue';
import { DeliverJobSheet } from './deliver-job-sheet';
import { type StageMoveDraft, StageNoteSheet } from './stage-note-sheet';
import { formatStockShortages, rejectStockShortage } from './stock-shortage';

export interface StageActions {
  /** Moves immediately, except to `delivered`, which opens its sheet. */
  moveForward: (stage: Stage) => Promise<void> | void;
  openMoveSheet: (kind: StageMoveDraft['kind'], stage: Stage) => void;
  /** The open sheet, for the caller to render. */
  moveSheet: ReactElement | null;
}

export function useStageActions(job: Job): StageActions {
  const enqueueCommand = useEnqueueCommand();
  const { isRunning, stopTimer } = useTimer(job);
  const [move, setMove] = useState<StageMoveDraft | null>(null);
  const Sheet = move?.stage === 'delivered' ? DeliverJobSheet : StageNoteSheet;

  const submitMove = useStockConfirmation(async (body: StageMoveInput) => {
    rejectStockShortage(job, body);
    // A queued move takes its time of arrival, at which the server would stop the timer.
    if (isRunning && !OPEN_STAGES.some((stage) => stage === body.stage)) {
      await stopTimer();
    }
    await enqueueCommand({ type: 'move_stage', subject: job.number, jobId: job.id, body });
    showSuccessToast(`${job.number}: ${STAGE_APPEARANCE[body.stage].label}`);
  }, formatStockShortages(job));

  function openMoveSheet(kind: StageMoveDraft['kind'], stage: Stage): void {
    setMove({ kind, stage, expectedStage: job.stage });
  }

  function moveForward(stage: Stage): Promise<void> | void {
    if (stage === 'delivered') {
      return openMoveSheet('forward', stage);
    }
    return submitMove({ stage, expectedStage: job.stage });
  }

  return {
    moveForward,
    openMoveSheet,
    moveSheet: move && (
      <Sheet
        job={job}
        move={move}
        onSubmit={(values) =>
          submitMove({ ...values, stage: move.stage, expectedStage: move.expectedStage })
        }
        onClose={() => setMove(null)}
      />
    ),
  };
}
