import type { ReactElement } from 'react';
import { AmountText } from '@/components/money/amount-text';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { getInvoiceAppearance, type InvoiceStatusFields } from './invoice-status-badge';

/** An invoice's total above its status, for the `trailing` of a row. */
export function InvoiceAmount(invoice: InvoiceStatusFields & { currency: string }): ReactElement {
  const { label, color } = getInvoiceAppearance(invoice);
  return (
    <Column gap="none" align="flex-end">
      <AmountText amount={invoice.total} currency={invoice.currency} variant="label" />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Column>
  );
}
