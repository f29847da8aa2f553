import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { JobInvoice } from '@/api/schema.generated';
import { InvoiceStatusBadge } from '@/components/invoices/invoice-status-badge';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';

export function JobInvoiceCard({
  invoice,
  currency,
}: {
  invoice: JobInvoice;
  currency: string;
}): ReactElement {
  const navigation = useNavigation();
  const { id, number, status, total, balance, isOnAccount } = invoice;
  return (
    <ListCard>
      <ListRow
        title={number}
        subtitle={joinDetails(
          formatMoney(total, currency),
          status === 'partial' && `${formatMoney(balance, currency)} to pay`,
          isOnAccount && balance > 0 && 'on account',
        )}
        leading={<IconTile icon="file-invoice" color={colors.blue} />}
        trailing={
          <Row gap="xs">
            <InvoiceStatusBadge {...invoice} />
            <Icon name="chevron-right" color={colors.textMuted} />
          </Row>
        }
        onPress={() => navigation.navigate('Invoice', { invoiceId: id })}
      />
    </ListCard>
  );
}
