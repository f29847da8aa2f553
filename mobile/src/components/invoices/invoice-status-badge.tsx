import type { ReactElement } from 'react';
import type { Invoice } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { colors } from '@/constants/theme';

export const INVOICE_STATUS_APPEARANCE: Record<
  Invoice['status'],
  { label: string; color: string }
> = {
  unpaid: { label: 'Unpaid', color: colors.warning },
  partial: { label: 'Partly paid', color: colors.blue },
  paid: { label: 'Paid', color: colors.success },
  void: { label: 'Void', color: colors.textMuted },
};

export function InvoiceStatusBadge({ status }: Pick<Invoice, 'status'>): ReactElement {
  return <Badge {...INVOICE_STATUS_APPEARANCE[status]} />;
}
