import type { ReactElement } from 'react';
import {
  useCreateLineItem,
  useDeleteLineItem,
  useReturnLineStock,
  useUpdateLineItem,
} from '@/api/line-items';
import type { Job, LineItem } from '@/api/schema.generated';
import { useDefaultLabourRate } from '@/api/services';
import { useStockConfirmation } from '@/components/inventory/use-stock-confirmation';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { colors } from '@/constants/theme';
import { LineFormSheet } from './line-form-sheet';

interface LineSheetProps {
  job: Job;
  onClose: () => void;
}

export function NewLineSheet({
  job,
  kind,
  onClose,
}: LineSheetProps & { kind: LineItem['kind'] }): ReactElement {
  const createLineItem = useCreateLineItem(job.id);
  const labourRate = useDefaultLabourRate();
  return (
    <LineFormSheet
      kind={kind}
      currency={job.currency}
      defaultUnitPrice={kind === 'labour' ? labourRate : undefined}
      onSubmit={(values) => createLineItem({ ...values, kind })}
      onClose={onClose}
    />
  );
}

/** An unanswered estimate also contains the job's discounts and its previously approved lines. */
function isInPendingEstimate(job: Job, { status }: LineItem): boolean {
  return job.estimateStatus === 'sent' && (status === 'sent' || status === 'approved');
}

function getEditWarning(job: Job, line: LineItem): string | null {
  const { kind, status } = line;
  if (isInPendingEstimate(job, line)) {
    return 'If you change this line, you have to send the estimate again.';
  }
  if (status === 'declined') {
    return 'The customer declined this line. Save it to offer it again.';
  }
  if (kind === 'discount') {
    return job.estimates.length > 0
      ? 'If the total goes above the estimate, the customer has to approve it again.'
      : null;
  }
  return status === 'draft'
    ? null
    : 'If you change this line, the customer has to approve it again.';
}

export function EditLineSheet({
  job,
  line,
  defaultUnitPrice,
  onClose,
}: LineSheetProps & { line: LineItem; defaultUnitPrice?: number }): ReactElement {
  const requestConfirmation = useConfirmDialog();
  const updateLineItem = useStockConfirmation(useUpdateLineItem(line.id));
  const deleteLineItem = useDeleteLineItem(line.id);
  const returnLineStock = useReturnLineStock(line.id);
  const warning = getEditWarning(job, line);

  async function removeLine(): Promise<void> {
    const consequences = [
      `“${line.description}” comes off the job.`,
      line.isUsed && 'Its parts go back into stock.',
      isInPendingEstimate(job, line) && 'The estimate you sent can no longer be approved.',
    ];
    const isConfirmed = await requestConfirmation({
      title: 'Remove this line?',
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      await deleteLineItem();
      onClose();
    }
  }

  return (
    <LineFormSheet
      kind={line.kind}
      currency={job.currency}
      line={line}
      defaultUnitPrice={defaultUnitPrice}
      onSubmit={updateLineItem}
      onClose={onClose}
    >
      {warning !== null && (
        <Banner icon="alert-triangle" color={colors.warning} message={warning} />
      )}
      <Row gap="sm">
        {line.isUsed && (
          <Button
            label="Return to stock"
            variant="secondary"
            isCompact
            isFlexible
            onPress={returnLineStock}
          />
        )}
        <Button
          label="Remove line"
          icon="trash-2"
          variant="danger"
          isCompact
          isFlexible
          onPress={removeLine}
        />
      </Row>
    </LineFormSheet>
  );
}
