import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { useRecordEstimateResponse } from '@/api/estimates';
import type { Estimate, Job } from '@/api/schema.generated';
import { ChipsField } from '@/components/form/choice-fields';
import { FieldFrame } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import { EstimateLineRow } from '@/components/money/estimate-line-row';
import { EstimateTotals } from '@/components/money/estimate-totals';
import { useLineSelection } from '@/components/money/use-line-selection';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { showSuccessToast } from '@/lib/toasts';
import { formatEstimateTitle } from './estimate-wording';

const STATUS_OPTIONS = [
  { value: 'approved', label: 'Approved' },
  { value: 'declined', label: 'Declined' },
];

const CHANNEL_OPTIONS = [
  { value: 'phone', label: 'By phone' },
  { value: 'in_person', label: 'In person' },
];

const responseSchema = yup.object({
  status: yup.string<'approved' | 'declined'>().required(),
  responseChannel: yup.string<'phone' | 'in_person'>().required('Choose how they told you'),
});

interface RecordResponseProps {
  job: Job;
  estimate: Estimate;
}

function ResponseSheet({
  job,
  estimate,
  onClose,
}: RecordResponseProps & { onClose: () => void }): ReactElement {
  const recordResponse = useRecordEstimateResponse(estimate.id);
  const selection = useLineSelection('staff', estimate);
  const { declinedLineIds } = selection;
  const hasSelectedWork = selection.status !== 'empty';
  const optionalLines = estimate.lines.filter((line) => line.isOptional);
  const selectionProps = { estimate, selection, currency: job.currency };
  const form = useAppForm({
    schema: responseSchema,
    defaultValues: { status: 'approved' },
    // An answered estimate unmounts this sheet, so `onSuccess` would not run.
    onSubmit: ({ status, responseChannel }) =>
      recordResponse({
        status: hasSelectedWork ? status : 'declined',
        responseChannel,
        declinedLineIds,
      }).then(() => showSuccessToast('Answer recorded')),
  });
  const { control } = form;
  const isApprovalChosen = useWatch({ control, name: 'status' }) === 'approved';
  const isApproved = isApprovalChosen && hasSelectedWork;
  return (
    <FormSheet
      title={`Answer from ${job.customerName}`}
      subtitle={formatEstimateTitle(estimate, job.currency)}
      form={form}
      submitLabel={isApproved ? 'Record approval' : 'Record as declined'}
      submitVariant={isApproved ? 'primary' : 'danger'}
      onClose={onClose}
    >
      <ChipsField control={control} name="status" label="Their answer" options={STATUS_OPTIONS} />
      <ChipsField
        control={control}
        name="responseChannel"
        label="How they told you"
        hint="Saved with your name and the time."
        options={CHANNEL_OPTIONS}
      />
      {isApprovalChosen && optionalLines.length > 0 && (
        <FieldFrame label="Optional work" hint="The total covers the whole estimate.">
          <ListCard>
            {optionalLines.map((line) => (
              <EstimateLineRow key={line.id} line={line} {...selectionProps} />
            ))}
            <EstimateTotals {...selectionProps} />
          </ListCard>
        </FieldFrame>
      )}
    </FormSheet>
  );
}

export function RecordResponseButton(props: RecordResponseProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Record answer"
        icon="check-square"
        isFlexible
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ResponseSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
