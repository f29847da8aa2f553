import type { ReactElement } from 'react';
import type { Invoice, JobInvoice } from '@/api/schema.generated';
import {
  DocumentActions,
  type DocumentActionsProps,
} from '@/components/documents/document-actions';
import { AmountFigure } from '@/components/money/amount-figure';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { getInvoiceAppearance, InvoiceStatusBadge } from './invoice-status-badge';

interface InvoiceBalanceCardProps extends Omit<DocumentActionsProps, 'document'> {
  title: string;
  isOverdue?: boolean;
  invoice: Invoice | JobInvoice;
  currency: string;
}

/** An invoice's status and amounts, with the actions on its PDF. */
export function InvoiceBalanceCard({
  title,
  isOverdue,
  invoice,
  currency,
  ...actionProps
}: InvoiceBalanceCardProps): ReactElement {
  const { id, number, status, total, credited, paid, balance } = invoice;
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
      <DocumentActions
        document={{ kind: 'invoice', id, title: `Invoice ${number}`, fileName: `${number}.pdf` }}
        {...actionProps}
      />
    </Card>
  );
}
