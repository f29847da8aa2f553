import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { InvoiceSummary } from '@/api/schema.generated';
import { getInvoiceAppearance } from '@/components/invoices/invoice-status-badge';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCalendarDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails, preventWrapping } from '@/lib/text';
import { describeInvoiceDate } from './invoice-messages';

export function InvoiceRow({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { isOverdue } = describeInvoiceDate(invoice, now);
  const isCurrentYear = invoice.issueDate.startsWith(String(now.getFullYear()));
  const issueDate = formatCalendarDate(
    invoice.issueDate,
    isCurrentYear ? { month: 'short', day: 'numeric' } : undefined,
  );
  const { status, currency } = invoice;
  const { label, color } = isOverdue
    ? { label: 'Overdue', color: colors.danger }
    : getInvoiceAppearance(invoice);
  const balanceText = `${formatMoney(invoice.balance, currency)} ${isOverdue ? 'overdue' : 'to pay'}`;
  return (
    <ListRow
      title={invoice.customer.name}
      subtitle={joinDetails(invoice.number, invoice.vehicle.plate, preventWrapping(issueDate))}
      trailing={
        <Column gap="none" align="flex-end">
          <Text variant="label" color={status === 'void' ? colors.textMuted : undefined}>
            {formatMoney(invoice.total, currency)}
          </Text>
          <Text variant="captionStrong" color={color}>
            {invoice.balance > 0 && invoice.balance < invoice.total ? balanceText : label}
          </Text>
        </Column>
      }
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
    />
  );
}
