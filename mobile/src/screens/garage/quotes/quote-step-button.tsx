import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useReopenQuote } from '@/api/quotes';
import { Button } from '@/components/ui/button';
import { useCurrentTime } from '@/hooks/use-current-time';
import { isBookingDue } from './quote-booking-rules';
import type { QuoteProps } from './quote-props';
import { QuoteExpirySheet } from './quote-sheets';

function ExtendQuoteButton(props: QuoteProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Extend quote"
        icon="calendar"
        isFlexible
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <QuoteExpirySheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** The primary action of a quote whose next action is `advanceQuote`. */
export function QuoteStepButton({ job, quote }: QuoteProps): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const reopenQuote = useReopenQuote(job.id);
  const { booking, status } = quote;
  if (status === 'lost') {
    return <Button label="Reopen quote" variant="secondary" isFlexible onPress={reopenQuote} />;
  }
  if (status === 'accepted') {
    return (
      <Button
        label="Book a time"
        icon="calendar"
        isFlexible
        onPress={() => navigation.navigate('BookQuote', { jobId: job.id })}
      />
    );
  }
  if (!booking) {
    return <ExtendQuoteButton job={job} quote={quote} />;
  }
  return isBookingDue(booking, job.timeZone, now) ? (
    <Button
      label="Check in"
      icon="log-in"
      isFlexible
      onPress={() => navigation.navigate('NewJob', { quoteId: job.id })}
    />
  ) : (
    <Button
      label={status === 'requested' ? 'Review request' : 'View booking'}
      variant={status === 'requested' ? 'primary' : 'secondary'}
      isFlexible
      onPress={() => navigation.navigate('Appointment', { bookingId: booking.id })}
    />
  );
}
