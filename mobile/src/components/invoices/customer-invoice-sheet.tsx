import type { ReactElement } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import type { CustomerInvoice } from '@/api/schema.generated';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { formatCalendarDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { CreditNoteRow } from './credit-note-row';
import { InvoiceBalanceCard } from './invoice-balance-card';
import { InvoiceLinesSection } from './invoice-lines-section';

interface CustomerInvoiceSheetProps {
  access: JobAccess;
  invoice: CustomerInvoice;
  currency: string;
  onClose: () => void;
}

export function CustomerInvoiceSheet({
  access,
  invoice,
  currency,
  onClose,
}: CustomerInvoiceSheetProps): ReactElement {
  return (
    <BottomSheet
      title="Your invoice"
      subtitle={joinDetails(
        `Issued ${formatCalendarDate(invoice.issueDate)}`,
        invoice.balance > 0 && `due ${formatCalendarDate(invoice.dueDate)}`,
      )}
      onClose={onClose}
    >
      <InvoiceBalanceCard
        title={invoice.number}
        invoice={invoice}
        currency={currency}
        access={access}
      />
      {invoice.creditNotes.length > 0 && (
        <Section title="Taken off your bill">
          <ListCard>
            {invoice.creditNotes.map((creditNote) => (
              <CreditNoteRow
                key={creditNote.id}
                creditNote={creditNote}
                currency={currency}
                access={access}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <InvoiceLinesSection invoice={invoice} currency={currency} />
    </BottomSheet>
  );
}
