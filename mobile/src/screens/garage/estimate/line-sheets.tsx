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
import { isPendingRemoval } from '@/components/money/work-rules';
import { getRecordNoun } from '@/components/quotes/quote-messages';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { colors } from '@/constants/theme';
import { useCanBill } from '@/context/account-context';
import { OrderPartButton } from '../orders/order-part-button';
import { LineFormSheet } from './line-form-sheet';
import { getEditNotice } from './line-messages';
import { hasApproval, isAutomaticFee } from './work-groups';

interface LineSheetProps {
  job: Job;
  onClose: () => void;
}

export function NewLineSheet({
  job,
  kind,
  groupId,
  onClose,
}: LineSheetProps & { kind: LineItem['kind']; groupId?: string }): ReactElement {
  const createLineItem = useCreateLineItem(job.id);
  const labourRate = useDefaultLabourRate();
  return (
    <LineFormSheet
      kind={kind}
      job={job}
      defaultGroupId={groupId}
      defaultUnitPrice={kind === 'labour' ? labourRate : undefined}
      onSubmit={(values) => createLineItem({ ...values, kind })}
      onClose={onClose}
    />
  );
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
  const canBill = useCanBill();
  const isOnOrder = job.partOrders.some(
    ({ lineItemId, status }) => lineItemId === line.id && status === 'ordered',
  );
  const canOrder = !isOnOrder && (!job.quote || job.quote.status === 'booked');
  const notice = getEditNotice(job, line);

  async function removeLine(): Promise<void> {
    const consequences = [
      `“${line.description}” comes off the ${getRecordNoun(job)}.`,
      line.isUsed && 'Its parts go back into stock.',
      isAutomaticFee(line) && 'Other jobs keep it.',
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
      job={job}
      line={line}
      defaultUnitPrice={defaultUnitPrice}
      onSubmit={updateLineItem}
      onClose={onClose}
    >
      {notice !== null && <Banner icon="info" color={colors.blue} message={notice} />}
      {line.kind === 'part' && canOrder && (
        <OrderPartButton
          locationId={job.locationId}
          item={{ lineItemId: line.id, description: line.description, qty: line.qty }}
        />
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
        {!isPendingRemoval(line) && (canBill || !hasApproval(line)) && (
          <Button
            label="Remove line"
            icon="trash-2"
            variant="danger"
            isCompact
            isFlexible
            onPress={removeLine}
          />
        )}
      </Row>
    </LineFormSheet>
  );
}
