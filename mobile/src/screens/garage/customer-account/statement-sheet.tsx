import { type ReactElement, useState } from 'react';
import { DocumentSheet } from '@/components/documents/document-sheet';
import { PeriodControl } from '@/components/periods/period-control';
import {
  CURRENT_MONTH,
  getDateRange,
  type Period,
  shiftPeriod,
} from '@/components/periods/period-rules';
import { useCurrentDate } from '@/components/periods/use-current-date';

interface StatementSheetProps {
  customerId: string;
  onClose: () => void;
}

export function StatementSheet({ customerId, onClose }: StatementSheetProps): ReactElement {
  const today = useCurrentDate(undefined);
  const { from } = getDateRange(shiftPeriod(CURRENT_MONTH, -1), today);
  const [period, setPeriod] = useState<Period>({ from, to: today });
  const range = getDateRange(period, today);
  const fileName = `statement-${range.to}.pdf`;
  return (
    <DocumentSheet
      document={{ kind: 'statement', id: customerId, title: 'Statement', fileName, range }}
      subtitle="Invoices, payments and the balance"
      customerId={customerId}
      onClose={onClose}
    >
      <PeriodControl period={period} today={today} onChange={setPeriod} />
    </DocumentSheet>
  );
}
