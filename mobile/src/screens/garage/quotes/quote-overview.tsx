import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BOOKING_STATUSES } from '@/components/bookings/booking-status-badge';
import { UnreachableBanner } from '@/components/customers/unreachable-banner';
import { formatQuoteDuration } from '@/components/quotes/quote-messages';
import { Banner } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { formatDateAtTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import type { QuoteProps } from './quote-props';

/** The complaint, the booking and the warnings above a quote's work. */
export function QuoteOverview({ job, quote }: QuoteProps): ReactElement {
  const navigation = useNavigation();
  const { booking, lostReason } = quote;
  const isBlockedByExpiry = quote.isExpired && lostReason === null && job.unapprovedWork.length > 0;
  return (
    <>
      <Text>{job.complaint}</Text>
      {lostReason === null ? (
        <UnreachableBanner reason={job.unreachableReason} />
      ) : (
        <Banner icon="info" color={colors.textMuted} message={`Lost: ${lostReason}`} />
      )}
      {isBlockedByExpiry && (
        <Banner
          icon="alert-triangle"
          color={colors.warning}
          message="The expiry date has passed. Check the prices and extend it, so that the customer can accept the unanswered work."
        />
      )}
      {booking && (
        <ListCard>
          <ListRow
            title={formatDateAtTime(booking.start, job.timeZone)}
            subtitle={joinDetails(
              BOOKING_STATUSES[booking.status].label,
              formatQuoteDuration(quote),
            )}
            leading={<IconTile {...BOOKING_STATUSES[booking.status]} />}
            onPress={() => navigation.navigate('Appointment', { bookingId: booking.id })}
          />
        </ListCard>
      )}
    </>
  );
}
