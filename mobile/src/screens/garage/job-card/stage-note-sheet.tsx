import type { ReactElement } from 'react';
import * as yup from 'yup';
import type { Job, Stage, StageMoveInput } from '@/api/schema.generated';
import { SwitchField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { formatMoveLabel, formatPartList } from '@/components/jobs/job-messages';
import { Banner } from '@/components/ui/banner';
import { colors } from '@/constants/theme';
import { longTextSchema } from '@/lib/field-schemas';
import { formatMoney } from '@/lib/money';

const MESSAGES_BY_KIND = {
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

const noteSchema = yup.object({
  note: longTextSchema.required('Write a few words'),
  shouldReturnUsedParts: yup.boolean().required(),
});

/** `expectedStage` is the stage at the time the sheet opened. */
export interface StageMoveDraft {
  kind: keyof typeof MESSAGES_BY_KIND;
  stage: Stage;
  expectedStage: Stage;
}

export interface StageSheetProps {
  job: Job;
  move: StageMoveDraft;
  onSubmit: (values: Omit<StageMoveInput, 'stage' | 'expectedStage'>) => Promise<void>;
  onClose: () => void;
}

export function StageNoteSheet({ job, move, onSubmit, onClose }: StageSheetProps): ReactElement {
  const { kind, stage } = move;
  const { title, label, hint } = MESSAGES_BY_KIND[kind];
  const returnableLines = kind === 'cancel' ? job.lineItems.filter((line) => line.isUsed) : [];
  const form = useAppForm({
    schema: noteSchema,
    defaultValues: { note: '', shouldReturnUsedParts: false },
    onSubmit,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={kind === 'cancel' ? 'Cancel job' : formatMoveLabel(stage)}
      submitVariant={kind === 'cancel' ? 'danger' : 'primary'}
      onClose={onClose}
    >
      {kind === 'cancel' && job.depositTotal > 0 && (
        <Banner
          icon="info"
          color={colors.warning}
          message={`The ${formatMoney(job.depositTotal, job.currency)} deposit becomes credit for ${job.customerName}, to refund or use.`}
        />
      )}
      <TextField
        control={form.control}
        name="note"
        label={label}
        hint={hint}
        kind="multiline"
        autoFocus
      />
      {returnableLines.length > 0 && (
        <SwitchField
          control={form.control}
          name="shouldReturnUsedParts"
          label="Return used parts to stock"
          hint={formatPartList(returnableLines)}
        />
      )}
    </FormSheet>
  );
}
