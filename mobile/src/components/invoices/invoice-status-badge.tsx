import type { ReactElement } from 'react';
import type { Invoice } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { colors } from '@/constants/theme';

interface StatusAppearance {
  label: string;
  color: string;
}

export const INVOICE_STATUS_APPEARANCE: Record<Invoice['status'], StatusAppearance> = {
  unpaid: { label: 'Unpaid', color: colors.warning },
  partial: { label: 'Partly paid', color: colors.blue },
  paid: { label: 'Paid', color: colors.success },
  void: { label: 'Void', color: colors.textMuted },
};

export type InvoiceStatusFields = Pick<Invoice, 'status' | 'total' | 'credited'>;

export function getInvoiceAppearance({
  status,
  total,
  credited,
}: InvoiceStatusFields): StatusAppearance {
  return credited > 0 && status === 'paid'
    ? { label: credited === total ? 'Credited' : 'Settled', color: colors.violet }
    : INVOICE_STATUS_APPEARANCE[status];
}

export function InvoiceStatusBadge(invoice: InvoiceStatusFields): ReactElement {
  return <Badge {...getInvoiceAppearance(invoice)} />;
}
