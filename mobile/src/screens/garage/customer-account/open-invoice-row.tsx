import type { ReactElement, ReactNode } from 'react';
import type { OpenInvoice } from '@/api/schema.generated';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatCalendarDate } from '@/lib/dates';
import { formatCount, joinDetails } from '@/lib/text';
import { getOverdueColor } from './ageing-periods';

interface OpenInvoiceRowProps {
  invoice: OpenInvoice;
  trailing: ReactNode;
  onPress?: () => void;
}

export function OpenInvoiceRow({ invoice, ...rowProps }: OpenInvoiceRowProps): ReactElement {
  const { number, plate, purchaseOrder, dueDate, overdueDays } = invoice;
  return (
    <ListRow
      {...rowProps}
      title={joinDetails(number, plate)}
      subtitle={
        overdueDays > 0 ? (
          <Text variant="caption" color={getOverdueColor(overdueDays)}>
            {joinDetails(`Overdue ${formatCount(overdueDays, 'day')}`, purchaseOrder)}
          </Text>
        ) : (
          joinDetails(
            `Due ${formatCalendarDate(dueDate, { month: 'short', day: 'numeric' })}`,
            purchaseOrder,
          )
        )
      }
    />
  );
}
