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
  return invoice.balance > 0
    ? { label: 'Left to pay', amount: invoice.balance }
    : {
        label: invoice.paid > 0 ? 'Paid in full' : 'Nothing to pay',
        amount: invoice.paid,
        color: colors.success,
      };
}

function formatInvoiceDetail({ invoice, currency, timeZone }: CustomerJob, now: Date): string {
  if (!invoice) {
    return '';
  }
  const { balance, paid, credited, dueDate } = invoice;
  const dueDay = dueDate === getCalendarDate(now, timeZone) ? 'today' : formatCalendarDate(dueDate);
  return joinDetails(
    balance > 0 && `Due ${dueDay}`,
    balance > 0 && paid > 0 && `${formatMoney(paid, currency)} paid`,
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { currency, invoice } = job;
  const detail = formatInvoiceDetail(job, useCurrentTime());
  const amountDue = getAmountDue(job);
  if (!amountDue) {
    return null;
  }
  const { label, amount, color } = amountDue;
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
          {invoice ? (
            <Button
              label="Invoice"
              variant="secondary"
              isCompact
              onPress={() => setIsSheetOpen(true)}
            />
          ) : (
            <Text variant="caption">Invoice to follow</Text>
          )}
        </Row>
        {detail !== '' && <Text variant="caption">{detail}</Text>}
      </Card>
      {isSheetOpen && invoice && (
        <CustomerInvoiceSheet
          access={access}
          invoice={invoice}
          currency={currency}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
