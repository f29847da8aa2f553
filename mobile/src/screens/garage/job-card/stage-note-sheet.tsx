import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useMoveJobStage } from '@/api/jobs';
import type { Job, Stage } from '@/api/schema.generated';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { longTextSchema } from '@/lib/field-schemas';
import { showSuccessToast } from '@/lib/toasts';
import { formatMoveLabel } from './adjacent-stages';

const WORDING_BY_KIND = {
  forward: {
    title: 'Move on with a message',
    label: 'Message for the customer',
    hint: 'They see it on their timeline.',
  },
  backward: { title: 'Step back', label: 'Reason', hint: 'Only staff see this note.' },
  cancel: {
    title: 'Cancel this job?',
    label: 'Reason',
    hint: 'This is final, and the customer is told. Only staff see the reason.',
  },
};

const noteSchema = yup.object({ note: longTextSchema.required('Write a few words') });

/** `expectedStage` is the stage at the time the sheet opened. */
export interface NotedMove {
  kind: keyof typeof WORDING_BY_KIND;
  stage: Stage;
  expectedStage: Stage;
}

export function showStageToast({ number, stage }: Job): void {
  showSuccessToast(`${number}: ${STAGE_APPEARANCE[stage].label}`);
}

interface StageNoteSheetProps {
  jobId: string;
  move: NotedMove;
  onClose: () => void;
}

export function StageNoteSheet({ jobId, move, onClose }: StageNoteSheetProps): ReactElement {
  const { kind, stage, expectedStage } = move;
  const { title, label, hint } = WORDING_BY_KIND[kind];
  const moveJobStage = useMoveJobStage(jobId);
  const form = useAppForm({
    schema: noteSchema,
    defaultValues: { note: '' },
    onSubmit: ({ note }) => moveJobStage({ stage, expectedStage, note }),
    onSuccess(job) {
      showStageToast(job);
      onClose();
    },
  });
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={kind === 'cancel' ? 'Cancel job' : formatMoveLabel(stage)}
      submitVariant={kind === 'cancel' ? 'danger' : 'primary'}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        label={label}
        hint={hint}
        kind="multiline"
        autoFocus
      />
    </FormSheet>
  );
}
