import { type ReactElement, useState } from 'react';
import { useMoveJobStage } from '@/api/jobs';
import type { Job, Stage, StageMoveInput } from '@/api/schema.generated';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { showSuccessToast } from '@/lib/toasts';
import { useStockConfirmation } from '@/components/inventory/use-stock-confirmation';
import { DeliverJobSheet } from './deliver-job-sheet';
import { type NotedMove, StageNoteSheet } from './stage-note-sheet';

interface StageActions {
  /** Moves at once, except to `delivered`, which opens its sheet. */
  moveForward: (stage: Stage) => Promise<void> | void;
  openMoveSheet: (kind: NotedMove['kind'], stage: Stage) => void;
  /** The open sheet, for the caller to render. */
  moveSheet: ReactElement | null;
}

export function useStageActions(job: Job): StageActions {
  const moveJobStage = useStockConfirmation(useMoveJobStage(job.id));
  const [move, setMove] = useState<NotedMove | null>(null);
  const Sheet = move?.stage === 'delivered' ? DeliverJobSheet : StageNoteSheet;

  async function submitMove(input: StageMoveInput): Promise<void> {
    const { number, stage } = await moveJobStage(input);
    showSuccessToast(`${number}: ${STAGE_APPEARANCE[stage].label}`);
  }

  function openMoveSheet(kind: NotedMove['kind'], stage: Stage): void {
    setMove({ kind, stage, expectedStage: job.stage });
  }

  return {
    moveForward: (stage) =>
      stage === 'delivered'
        ? openMoveSheet('forward', stage)
        : submitMove({ stage, expectedStage: job.stage }),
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
