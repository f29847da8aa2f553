import { type ReactElement, useState } from 'react';
import { useDeductLineStock, useReturnLineStock } from '@/api/line-items';
import type { Job, LineItem } from '@/api/schema.generated';
import { useStockConfirmation } from '@/components/inventory/use-stock-confirmation';
import { PricedLineRow } from '@/components/money/priced-line-row';
import { Button } from '@/components/ui/button';
import { joinDetails } from '@/lib/text';
import { formatStockLevel } from './estimate-wording';
import { EditLineSheet } from './line-sheets';

const LABEL_BY_STATUS: Record<LineItem['status'], string> = {
  draft: 'not sent',
  sent: 'sent',
  approved: 'approved',
  declined: 'declined',
};

function formatLineDetail({ kind, status, isUsed, stockQty }: LineItem): string {
  if (stockQty === null) {
    return kind === 'discount' && status === 'approved' ? '' : LABEL_BY_STATUS[status];
  }
  return joinDetails(
    status !== 'approved' && LABEL_BY_STATUS[status],
    isUsed ? 'used' : formatStockLevel(stockQty),
  );
}

function StockButton({ line }: { line: LineItem }): ReactElement {
  const deductLineStock = useStockConfirmation(useDeductLineStock(line.id));
  const returnLineStock = useReturnLineStock(line.id);
  const label = line.isUsed ? 'Return' : 'Use';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${line.description}`}
      variant="tinted"
      isCompact
      onPress={() => (line.isUsed ? returnLineStock() : deductLineStock({}))}
    />
  );
}

/** A quoted stock part has "Use" in place of its total, and a used, declined one has "Return". */
export function LineItemRow({ job, line }: { job: Job; line: LineItem }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const hasStockButton =
    line.partId !== null && (line.status === 'declined' ? line.isUsed : !line.isUsed);
  const isUnanswered = line.status === 'draft' || line.status === 'sent';
  const detail = joinDetails(line.isOptional && isUnanswered && 'optional', formatLineDetail(line));
  const openEditor = job.invoice ? undefined : () => setIsEditing(true);
  return (
    <>
      <PricedLineRow
        line={line}
        currency={job.currency}
        detail={detail}
        control={hasStockButton && <StockButton line={line} />}
        onPress={openEditor}
      />
      {isEditing && <EditLineSheet job={job} line={line} onClose={() => setIsEditing(false)} />}
    </>
  );
}
