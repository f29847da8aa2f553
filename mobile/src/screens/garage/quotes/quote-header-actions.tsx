import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { getErrorMessage } from '@/api/error-messages';
import { useUpdateQuote } from '@/api/quotes';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { showErrorToast, showSuccessToast } from '@/lib/toasts';
import { CustomerPickerSheet } from '../edit-job/customer-picker-sheet';
import { JobMenuButtons } from '../job-card/job-menu-buttons';
import type { QuoteProps } from './quote-props';
import { EditQuoteSheet, QuoteExpirySheet, QuoteLossSheet } from './quote-sheets';

export function QuoteHeaderActions({ job, quote }: QuoteProps): ReactElement {
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState<'edit' | 'customer' | 'expiry' | 'loss' | null>(null);
  const sheetProps = { job, quote, onClose: () => setSheetName(null) };
  const isOpen = quote.status !== 'lost';
  const updateQuote = useUpdateQuote(job.id);
  const requestConfirmation = useConfirmDialog();

  async function changeCustomer(customerId: string): Promise<void> {
    setSheetName(null);
    const isConfirmed =
      customerId !== job.customerId &&
      (await requestConfirmation({
        title: 'Change the customer?',
        message: `${job.customerName} loses this quote and its link, and any answer from their app or link is withdrawn. You can then send it to the new customer.`,
        confirmLabel: 'Change customer',
      }));
    if (isConfirmed) {
      const { customerName } = await updateQuote({ customerId });
      showSuccessToast(`Quote moved to ${customerName}`);
    }
  }

  return (
    <>
      <JobMenuButtons
        job={job}
        items={[
          { title: 'Edit quote', icon: 'pen', onPress: () => setSheetName('edit') },
          !quote.booking && {
            title: 'Change customer',
            icon: 'user',
            onPress: () => setSheetName('customer'),
          },
          isOpen && {
            title: 'Change expiry date',
            icon: 'hourglass-half',
            onPress: () => setSheetName('expiry'),
          },
        ]}
        statusItems={[
          quote.status === 'accepted' && {
            title: 'Book the accepted work',
            icon: 'calendar-plus',
            onPress: () => navigation.navigate('BookQuote', { jobId: job.id }),
          },
          isOpen && {
            title: 'Check in now',
            subtitle: 'Turns this quote into a job card',
            icon: 'key',
            onPress: () => navigation.navigate('NewJob', { quoteId: job.id }),
          },
          isOpen && {
            title: 'Mark as lost',
            icon: 'ban',
            isDestructive: true,
            onPress: () => setSheetName('loss'),
          },
        ]}
      />
      {sheetName === 'edit' && <EditQuoteSheet {...sheetProps} />}
      {sheetName === 'customer' && (
        <CustomerPickerSheet
          title="Whose quote is this?"
          onSelect={(customerId) =>
            void changeCustomer(customerId).catch((error: unknown) =>
              showErrorToast(getErrorMessage(error)),
            )
          }
          onClose={sheetProps.onClose}
        />
      )}
      {sheetName === 'expiry' && <QuoteExpirySheet {...sheetProps} />}
      {sheetName === 'loss' && <QuoteLossSheet {...sheetProps} />}
    </>
  );
}
