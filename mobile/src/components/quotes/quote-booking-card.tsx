import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import { useCancelTrackedQuoteBooking } from '@/api/quotes';
import type { CustomerJob, CustomerQuoteState } from '@/api/schema.generated';
import { BOOKING_STATUSES } from '@/components/bookings/booking-status-badge';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { IconTile } from '@/components/ui/tiles';
import { formatDateAtTime, hasDeviceUtcOffset } from '@/lib/dates';
import { localizeSpelling } from '@/lib/spelling';
import { joinDetails } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';
import { formatQuoteDuration } from './quote-messages';

function CancelBookingButton({ token }: { token: string }): ReactElement {
  const requestConfirmation = useConfirmDialog();
  const cancelBooking = useCancelTrackedQuoteBooking(token);

  async function cancelIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this booking?',
      message: 'Your quote stays accepted, and you can pick another time.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) {
      await cancelBooking();
      showSuccessToast(localizeSpelling('Booking cancelled'));
    }
  }

  return (
    <Button
      label="Cancel"
      accessibilityLabel="Cancel booking"
      variant="secondary"
      isCompact
      onPress={cancelIfConfirmed}
    />
  );
}

interface QuoteBookingCardProps {
  access: JobAccess;
  job: CustomerJob;
  quote: CustomerQuoteState;
}

/** Renders nothing when `quote.booking` is null. An owner changes it on the booking's screen. */
export function QuoteBookingCard({
  access,
  job,
  quote,
}: QuoteBookingCardProps): ReactElement | null {
  const navigation = useNavigation();
  if (!quote.booking) {
    return null;
  }
  const { id: bookingId, status, start } = quote.booking;
  return (
    <ListCard>
      <ListRow
        title={formatDateAtTime(start, job.timeZone)}
        subtitle={joinDetails(
          BOOKING_STATUSES[status].label,
          formatQuoteDuration(quote),
          !hasDeviceUtcOffset(job.timeZone, new Date(start)) && 'In the garage’s time zone',
        )}
        leading={<IconTile icon="calendar" color={BOOKING_STATUSES[status].color} />}
        control={
          'token' in access && status !== 'checked_in' ? (
            <CancelBookingButton token={access.token} />
          ) : undefined
        }
        onPress={
          'id' in access ? () => navigation.navigate('OwnerBooking', { bookingId }) : undefined
        }
      />
    </ListCard>
  );
}
