import type { ReactElement } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import { useInvoicePdf } from '@/api/invoices';
import type { Invoice, JobInvoice } from '@/api/schema.generated';
import { AmountFigure } from '@/components/money/amount-figure';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { getInvoiceAppearance, InvoiceStatusBadge } from './invoice-status-badge';

const SHARE_BUTTON =
  process.env.EXPO_OS === 'web'
    ? ({ label: 'Save PDF', icon: 'download' } as const)
    : ({ label: 'Share PDF', icon: 'share' } as const);

interface InvoiceBalanceCardProps {
  title: string;
  isOverdue?: boolean;
  invoice: Invoice | JobInvoice;
  currency: string;
  /** Absent for staff. */
  access?: JobAccess;
}

/** An invoice's status and amounts, with the actions on its PDF. */
export function InvoiceBalanceCard({
  title,
  isOverdue,
  invoice,
  currency,
  access,
}: InvoiceBalanceCardProps): ReactElement {
  const { status, total, credited, paid, balance } = invoice;
  const { shareFile, printFile } = useInvoicePdf(invoice, access);
  return (
    <Card>
      <Row accessible role="group" aria-label={`${title}, ${getInvoiceAppearance(invoice).label}`}>
        <Text variant="label" color={isOverdue ? colors.danger : colors.text} isFlexible>
          {title}
        </Text>
        <InvoiceStatusBadge {...invoice} />
      </Row>
      <AmountFigure label="Balance" amount={balance} currency={currency} variant="display" />
      {status !== 'void' && total > 0 && (
        <ProgressBar
          label="Share of the total settled"
          progress={1 - balance / total}
          color={colors.success}
        />
      )}
      <Row isWrapping>
        <AmountFigure label="Total" amount={total} currency={currency} />
        {credited > 0 && <AmountFigure label="Credited" amount={credited} currency={currency} />}
        <AmountFigure label="Paid" amount={paid} currency={currency} />
      </Row>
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
