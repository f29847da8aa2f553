import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { JobMenuButtons } from '../job-card/job-menu-buttons';
import type { QuoteProps } from './quote-props';
import { EditQuoteSheet, QuoteExpirySheet, QuoteLossSheet } from './quote-sheets';

export function QuoteHeaderActions({ job, quote }: QuoteProps): ReactElement {
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState<'edit' | 'expiry' | 'loss' | null>(null);
  const sheetProps = { job, quote, onClose: () => setSheetName(null) };
  const isOpen = quote.status !== 'lost';
  return (
    <>
      <JobMenuButtons
        job={job}
        items={[
          { title: 'Edit quote', icon: 'pen', onPress: () => setSheetName('edit') },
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
      {sheetName === 'expiry' && <QuoteExpirySheet {...sheetProps} />}
      {sheetName === 'loss' && <QuoteLossSheet {...sheetProps} />}
    </>
  );
}
