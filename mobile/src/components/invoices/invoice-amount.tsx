import type { ReactElement } from 'react';
import type { Invoice } from '@/api/schema.generated';
import { AmountText } from '@/components/money/amount-text';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { INVOICE_STATUS_APPEARANCE } from './invoice-status-badge';

/** An invoice's total above its status, for the `trailing` of a row. */
export function InvoiceAmount({
  total,
  currency,
  status,
}: Pick<Invoice, 'total' | 'currency' | 'status'>): ReactElement {
  const { label, color } = INVOICE_STATUS_APPEARANCE[status];
  return (
    <Column gap="none" align="flex-end">
      <AmountText amount={total} currency={currency} variant="label" />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Column>
  );
}
