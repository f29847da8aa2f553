import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { JobAccess } from '@/api/customer-jobs';
import { useInvoicePdf } from '@/api/invoices';
import type { Invoice, JobInvoice } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { INVOICE_STATUS_APPEARANCE, InvoiceStatusBadge } from './invoice-status-badge';

const SHARE_BUTTON =
  process.env.EXPO_OS === 'web'
    ? ({ label: 'Save PDF', icon: 'download' } as const)
    : ({ label: 'Share PDF', icon: 'share' } as const);

interface AmountTileProps {
  label: string;
  amount: number;
  currency: string;
  /** Applies to an amount above zero. */
  color?: string;
}

function AmountTile({ label, amount, currency, color }: AmountTileProps): ReactElement {
  const amountText = formatMoney(amount, currency);
  return (
    <Column
      gap="none"
      accessible
      role="group"
      aria-label={`${label} ${amountText}`}
      style={styles.tile}
    >
      <Text variant="caption">{label}</Text>
      <Text variant="label" color={amount > 0 ? color : undefined}>
        {amountText}
      </Text>
    </Column>
  );
}

interface InvoiceBalanceCardProps {
  title: string;
  invoice: Invoice | JobInvoice;
  currency: string;
  /** Absent for staff. */
  access?: JobAccess;
}

/** An invoice's status and amounts, with the actions on its PDF. */
export function InvoiceBalanceCard({
  title,
  invoice,
  currency,
  access,
}: InvoiceBalanceCardProps): ReactElement {
  const { status, total, paid, balance } = invoice;
  const { shareFile, printFile } = useInvoicePdf(invoice, access);
  return (
    <Card>
      <Row
        accessible
        role="group"
        aria-label={`${title}, ${INVOICE_STATUS_APPEARANCE[status].label}`}
      >
        <Text variant="label" isFlexible>
          {title}
        </Text>
        <InvoiceStatusBadge status={status} />
      </Row>
      <Row gap="sm" isWrapping>
        <AmountTile label="Total" amount={total} currency={currency} />
        <AmountTile label="Paid" amount={paid} currency={currency} color={colors.success} />
        <AmountTile label="Balance" amount={balance} currency={currency} color={colors.warning} />
      </Row>
      {status === 'partial' && (
        <ProgressBar
          label="Share of the total paid"
          progress={paid / total}
          color={colors.success}
        />
      )}
      <Row gap="sm">
        <Button {...SHARE_BUTTON} variant="secondary" isCompact isFlexible onPress={shareFile} />
        <Button
          label="Print"
          icon="printer"
          variant="secondary"
          isCompact
          isFlexible
          onPress={printFile}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
