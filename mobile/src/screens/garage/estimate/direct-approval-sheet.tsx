import { type ReactElement, useState } from 'react';
import * as yup from 'yup';
import { useRecordDirectApproval, useWorkPreview } from '@/api/estimates';
import type { Job, UnapprovedWork } from '@/api/schema.generated';
import { SubmitButton } from '@/components/form/submit-button';
import { useAppForm } from '@/components/form/use-app-form';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ListCard } from '@/components/ui/card';
import { Icon, SolidIcon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { getFirstName, joinDetails } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';
import { getCurrentPreview, PreviewTotals } from './preview-totals';
import { ResponseChannelField, responseChannelSchema } from './response-channel-field';

const approvalSchema = yup.object({ responseChannel: responseChannelSchema });

interface WorkRowProps {
  job: Job;
  work: UnapprovedWork;
  isChecked: boolean;
  onToggle: () => void;
}

/** A checkbox, unless `work` is the only choice and is selected. */
function WorkRow({ job, work, isChecked, onToggle }: WorkRowProps): ReactElement {
  const rowProps = {
    title: work.title,
    subtitle: work.isIncrease ? 'Extra on approved work' : null,
    trailing: (
      <Text variant="label" color={isChecked ? colors.text : colors.textMuted}>
        {formatMoney(work.additionalSubtotal, job.currency)}
      </Text>
    ),
  };
  if (isChecked && job.unapprovedWork.length === 1) {
    return <ListRow {...rowProps} />;
  }
  const icon = isChecked ? (
    <SolidIcon name="circle-check" size={24} color={colors.accent} />
  ) : (
    <Icon name="circle" size={24} color={colors.textMuted} />
  );
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <ListRow {...rowProps} leading={icon} />
    </Touchable>
  );
}

/** Records an approval that was given without a sent estimate. */
export function DirectApprovalSheet({
  job,
  onClose,
}: {
  job: Job;
  onClose: () => void;
}): ReactElement {
  const { currency, unapprovedWork } = job;
  const recordDirectApproval = useRecordDirectApproval(job.id);
  const workIds = unapprovedWork.map(({ id }) => id);
  // Work that another device adds while the sheet is open starts unchecked.
  const [checkedIds, setCheckedIds] = useState(workIds);
  const groupIds = workIds.filter((id) => checkedIds.includes(id));
  const query = useWorkPreview(job.id, groupIds);
  const preview = groupIds.length > 0 ? getCurrentPreview(query) : undefined;
  const form = useAppForm({
    schema: approvalSchema,
    defaultValues: {},
    onSubmit: async ({ responseChannel }) => {
      await recordDirectApproval({ responseChannel, groupIds, expectedTotal: preview?.total });
      showSuccessToast('Approval recorded', { hasCheckmark: true });
    },
    onSuccess: onClose,
  });

  function toggleWork(workId: string): void {
    setCheckedIds((ids) =>
      ids.includes(workId) ? ids.filter((id) => id !== workId) : [...ids, workId],
    );
  }

  return (
    <BottomSheet
      title="Approved now"
      subtitle={`${getFirstName(job.customerName)} has already said yes.`}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          submitLabel={joinDetails(
            'Record approval',
            preview && formatMoney(preview.total, currency),
          )}
          submitVariant={groupIds.length > 0 ? 'primary' : 'secondary'}
          isSubmitDisabled={!preview}
        />
      }
    >
      <ResponseChannelField control={form.control} name="responseChannel" />
      <ListCard>
        {unapprovedWork.map((work) => (
          <WorkRow
            key={work.id}
            job={job}
            work={work}
            isChecked={groupIds.includes(work.id)}
            onToggle={() => toggleWork(work.id)}
          />
        ))}
      </ListCard>
      <PreviewTotals query={query} currency={currency} />
      {job.canCreateInvoice && (
        <Text variant="caption" isCentered>
          {`The total includes ${formatMoney(job.approvedTotal, currency)} approved earlier.`}
        </Text>
      )}
    </BottomSheet>
  );
}
