import { type ReactElement, useState } from 'react';
import { useDeductLineStock, useReturnLineStock } from '@/api/line-items';
import type { Job, LineItem } from '@/api/schema.generated';
import { PricedLineRow } from '@/components/money/priced-line-row';
import { Button } from '@/components/ui/button';
import { formatQuantity } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { EditLineSheet } from './line-sheets';
import { useStockConfirmation } from './use-stock-confirmation';

const LABEL_BY_STATUS: Record<LineItem['status'], string> = {
  draft: 'not sent',
  sent: 'sent',
  approved: 'approved',
  declined: 'declined',
};

function formatLineDetail({ kind, status, isUsed, stockQty }: LineItem): string {
  const stockText = stockQty !== null && `${formatQuantity(stockQty)} in stock`;
  return joinDetails(kind !== 'discount' && LABEL_BY_STATUS[status], isUsed ? 'used' : stockText);
}

/** "Use" for a quoted stock part, and "Return" for a used one that the customer declined. */
function StockButton({ line }: { line: LineItem }): ReactElement | null {
  const deductLineStock = useStockConfirmation(useDeductLineStock(line.id));
  const returnLineStock = useReturnLineStock(line.id);
  const { isVisible, label, onPress } =
    line.status === 'declined'
      ? { isVisible: line.isUsed, label: 'Return', onPress: () => returnLineStock() }
      : { isVisible: !line.isUsed, label: 'Use', onPress: () => deductLineStock({}) };
  return isVisible ? (
    <Button
      label={label}
      accessibilityLabel={`${label} ${line.description}`}
      variant="tinted"
      isCompact
      onPress={onPress}
    />
  ) : null;
}

export function LineItemRow({ job, line }: { job: Job; line: LineItem }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <PricedLineRow
        line={line}
        currency={job.currency}
        detail={formatLineDetail(line)}
        control={line.partId !== null && <StockButton line={line} />}
        onPress={job.invoice ? undefined : () => setIsEditing(true)}
      />
      {isEditing && <EditLineSheet job={job} line={line} onClose={() => setIsEditing(false)} />}
    </>
  );
}
