import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { InvoiceSummary } from '@/api/schema.generated';
import { InvoiceStatusBadge } from '@/components/invoices/invoice-status-badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { describeInvoiceDate } from './invoice-messages';

export function InvoiceListCard({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const navigation = useNavigation();
  const date = describeInvoiceDate(invoice, useCurrentTime());
  const { status, currency } = invoice;
  const balanceText = status === 'partial' && `${formatMoney(invoice.balance, currency)} to pay`;
  return (
    <Card onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}>
      <Column gap="none">
        <Row>
          <Text variant="label" numberOfLines={1} isFlexible>
            {invoice.customer.name}
          </Text>
          <Text variant="label" color={status === 'void' ? colors.textMuted : undefined}>
            {formatMoney(invoice.total, currency)}
          </Text>
        </Row>
        <Text variant="caption" numberOfLines={1}>
          {joinDetails(invoice.number, formatVehicleName(invoice.vehicle))}
        </Text>
      </Column>
      <Row>
        <Text variant="caption" color={date.isOverdue ? colors.danger : undefined} isFlexible>
          {joinDetails(date.text, balanceText)}
        </Text>
        <InvoiceStatusBadge status={status} />
      </Row>
    </Card>
  );
}
