import type { ReactElement } from 'react';
import { useDeductLineStock, useReturnLineStock } from '@/api/line-items';
import type { Job, LineGroup, LineItem } from '@/api/schema.generated';
import { useStockConfirmation } from '@/components/inventory/use-stock-confirmation';
import { PricedLineRow } from '@/components/money/priced-line-row';
import { Button } from '@/components/ui/button';
import { useCanBill } from '@/context/account-context';
import { getFirstName, joinDetails } from '@/lib/text';
import { isAutomaticFee } from './work-groups';
import { formatLineChange, formatLineOrder, formatStaffLineDetail } from './line-messages';

interface LineItemRowProps {
  job: Job;
  line: LineItem;
  /** The group whose title is displayed above the row. */
  group?: LineGroup;
  onEdit: (lineId: string) => void;
}

function StockButton({ line }: { line: LineItem }): ReactElement {
  const deductLineStock = useStockConfirmation(useDeductLineStock(line.id));
  const returnLineStock = useReturnLineStock(line.id);
  const label = line.isUsed ? 'Return' : 'Use';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${line.description}`}
      variant="link"
      isCompact
      onPress={() => (line.isUsed ? returnLineStock() : deductLineStock({}))}
    />
  );
}

/** A quoted stock part has "Use" beside its amount, and a used, declined one has "Return". */
export function LineItemRow({ job, line, group, onEdit }: LineItemRowProps): ReactElement {
  const canBill = useCanBill();
  const isDeclined = line.status === 'declined' || group?.status === 'declined';
  const isPriceOnly = line.kind === 'discount' || line.ratePct !== null || isAutomaticFee(line);
  const hasStockButton =
    !job.quote && line.partId !== null && (isDeclined ? line.isUsed : !line.isUsed);
  const mechanicName = line.kind === 'labour' && group?.mechanicName;
  return (
    <PricedLineRow
      line={line}
      currency={job.currency}
      detail={joinDetails(
        formatStaffLineDetail(line, job.currency),
        mechanicName && getFirstName(mechanicName),
      )}
      warning={
        joinDetails(
          line.isUnpriced && !isDeclined && 'Needs a price from an advisor',
          formatLineChange(job, line),
          formatLineOrder(job, line, new Date()),
        ) || null
      }
      groupTitle={group?.title}
      isExcluded={isDeclined}
      control={hasStockButton ? <StockButton line={line} /> : undefined}
      onPress={job.invoice || (isPriceOnly && !canBill) ? undefined : () => onEdit(line.id)}
    />
  );
}
