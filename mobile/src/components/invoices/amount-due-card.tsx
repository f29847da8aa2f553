import { type ReactElement, useState } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import type { CustomerJob } from '@/api/schema.generated';
import { AmountText } from '@/components/money/amount-text';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { InvoiceBalanceCard } from './invoice-balance-card';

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
    : { label: 'Paid in full', amount: invoice.total, color: colors.success };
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
      </Card>
      {isSheetOpen && invoice && (
        <BottomSheet title="Your invoice" onClose={() => setIsSheetOpen(false)}>
          <InvoiceBalanceCard
            title={invoice.number}
            invoice={invoice}
            currency={currency}
            access={access}
          />
        </BottomSheet>
      )}
    </>
  );
}
