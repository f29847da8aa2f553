import { type ReactElement, useState } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import type { CustomerJob } from '@/api/schema.generated';
import { AmountText } from '@/components/money/amount-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCalendarDate, getCalendarDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { CustomerInvoiceSheet } from './customer-invoice-sheet';
import { PaymentOptionsSheet } from './payment-options-sheet';

interface AmountDue {
  label: string;
  amount: number;
  color?: string;
}

/** Without an `invoice`, only a ready job with `approvedWork` has an amount. */
function getAmountDue({ invoice, approvedWork, stage, amountDue }: CustomerJob): AmountDue | null {
  if (!invoice) {
    return stage === 'ready' && approvedWork ? { label: 'Expect to pay', amount: amountDue } : null;
  }
  const { balance, paid, credited } = invoice;
  if (balance > 0) {
    return { label: 'Left to pay', amount: balance };
  }
  return paid > 0 && credited === 0
    ? { label: 'Paid in full', amount: paid, color: colors.success }
    : { label: 'Nothing to pay', amount: 0, color: colors.success };
}

function formatInvoiceDetail({ invoice, currency, timeZone }: CustomerJob, now: Date): string {
  if (!invoice) {
    return '';
  }
  const { balance, paid, credited, dueDate } = invoice;
  const dueDay = dueDate === getCalendarDate(now, timeZone) ? 'today' : formatCalendarDate(dueDate);
  return joinDetails(
    balance > 0 && `Due ${dueDay}`,
    (balance > 0 || credited > 0) && paid > 0 && `${formatMoney(paid, currency)} paid`,
    credited > 0 && `${formatMoney(credited, currency)} taken off`,
  );
}

export function AmountDueCard({
  access,
  job,
}: {
  access: JobAccess;
  job: CustomerJob;
}): ReactElement | null {
  const [sheetName, setSheetName] = useState<'invoice' | 'paymentOptions' | null>(null);
  const { currency, invoice } = job;
  const detail = formatInvoiceDetail(job, useCurrentTime());
  const amountDue = getAmountDue(job);
  if (!amountDue) {
    return null;
  }
  const { label, amount, color } = amountDue;
  const balance = invoice?.balance ?? amount;
  const hasPaymentOptions = balance > 0 && (job.paymentInstructions ?? job.paymentUrl) !== null;
  return (
    <>
      <Card>
        <Row justify="space-between" isWrapping>
          <Column
            gap="none"
            accessible
            role="group"
            aria-label={`${label} ${formatMoney(amount, currency)}`}
          >
            <Text variant="caption" color={color}>
              {label}
            </Text>
            <AmountText amount={amount} currency={currency} variant="title" />
          </Column>
          <Row gap="sm" isWrapping>
            {invoice ? (
              <Button
                label="Invoice"
                variant="secondary"
                isCompact
                onPress={() => setSheetName('invoice')}
              />
            ) : (
              <Text variant="caption">Invoice to follow</Text>
            )}
            {hasPaymentOptions && (
              <Button
                label="How to pay"
                variant="tinted"
                isCompact
                onPress={() => setSheetName('paymentOptions')}
              />
            )}
          </Row>
        </Row>
        {detail !== '' && <Text variant="caption">{detail}</Text>}
      </Card>
      {sheetName === 'paymentOptions' && hasPaymentOptions && (
        <PaymentOptionsSheet job={job} onClose={() => setSheetName(null)} />
      )}
      {sheetName === 'invoice' && invoice && (
        <CustomerInvoiceSheet
          access={access}
          invoice={invoice}
          currency={currency}
          onClose={() => setSheetName(null)}
        />
      )}
    </>
  );
}
