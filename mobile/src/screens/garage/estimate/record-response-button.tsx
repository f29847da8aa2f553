import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { useRecordEstimateResponse } from '@/api/estimates';
import type { Estimate, Job } from '@/api/schema.generated';
import { ChipsField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import {
  type GroupSelectionState,
  useGroupSelection,
} from '@/components/money/use-group-selection';
import { WorkBreakdown } from '@/components/money/work-breakdown';
import { Button } from '@/components/ui/button';
import { showSuccessToast } from '@/lib/toasts';
import { formatEstimateTitle } from './estimate-messages';
import { ResponseChannelField, responseChannelSchema } from './response-channel-field';

const STATUS_OPTIONS = [
  { value: 'approved', label: 'Approved' },
  { value: 'declined', label: 'Declined' },
];

const responseSchema = yup.object({
  status: yup.string<'approved' | 'declined'>().required(),
  responseChannel: responseChannelSchema,
});

interface RecordResponseProps {
  job: Job;
  estimate: Estimate;
}

function ResponseSheet({
  job,
  estimate,
  selection,
  onClose,
}: RecordResponseProps & { selection: GroupSelectionState; onClose: () => void }): ReactElement {
  const recordResponse = useRecordEstimateResponse(estimate.id);
  const { declinedLineIds } = selection;
  const hasSelectedWork = selection.status !== 'empty';
  const hasOptionalWork = estimate.groups.some((group) => group.isOptional);
  const form = useAppForm({
    schema: responseSchema,
    defaultValues: { status: 'approved' },
    // An answered estimate unmounts this sheet, so `onSuccess` would not run.
    onSubmit: ({ status, responseChannel }) =>
      recordResponse({
        status: hasSelectedWork ? status : 'declined',
        responseChannel,
        declinedLineIds,
      }).then(() =>
        showSuccessToast('Answer recorded', {
          hasCheckmark: hasSelectedWork && status === 'approved',
        }),
      ),
  });
  const { control } = form;
  const isApprovalChosen = useWatch({ control, name: 'status' }) === 'approved';
  const isApproved = isApprovalChosen && hasSelectedWork;
  return (
    <FormSheet
      title={`Answer from ${job.customerName}`}
      subtitle={formatEstimateTitle(estimate, job)}
      form={form}
      submitLabel={isApproved ? 'Record approval' : 'Record as declined'}
      submitVariant={isApproved ? 'primary' : 'danger'}
      isSubmitDisabled={isApproved && selection.status !== 'ready'}
      onClose={onClose}
    >
      <ChipsField control={control} name="status" label="Their answer" options={STATUS_OPTIONS} />
      <ResponseChannelField control={control} name="responseChannel" />
      {isApprovalChosen && hasOptionalWork && (
        <WorkBreakdown work={estimate} currency={job.currency} selection={selection} isCollapsed />
      )}
    </FormSheet>
  );
}

export function RecordResponseButton(props: RecordResponseProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selection = useGroupSelection('staff', props.estimate);
  return (
    <>
      <Button label="Record answer" isFlexible onPress={() => setIsSheetOpen(true)} />
      {/* A new version resets the form, so an answer never applies to another version. */}
      {isSheetOpen && (
        <ResponseSheet
          key={props.estimate.id}
          {...props}
          selection={selection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
