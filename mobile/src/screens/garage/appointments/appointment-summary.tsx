import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { BookingDetail } from '@/api/schema.generated';
import { BookingStatusBadge } from '@/components/bookings/booking-status-badge';
import { formatBookingEnd } from '@/components/bookings/booking-times';
import { formatOptionalPhone, getCallNumber } from '@/components/customers/contact-rules';
import { UnreachableBanner } from '@/components/customers/unreachable-banner';
import { Banner } from '@/components/ui/banner';
import { Card, ListCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { IconTile, InitialsTile } from '@/components/ui/tiles';
import { Plate } from '@/components/vehicles/plate';
import { colors } from '@/constants/theme';
import { formatShortDate, formatTime, getCalendarDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { formatFreeBays } from './appointment-messages';

export function AppointmentSummary({ booking }: { booking: BookingDetail }): ReactElement {
  const navigation = useNavigation();
  const { start, timeZone, status, vehicle, customerId, customerName, note, quoteId } = booking;
  return (
    <>
      <Card>
        <Row>
          <Text variant="caption" isFlexible>
            {joinDetails(
              booking.locationName,
              status === 'requested' && formatFreeBays(booking.freeBayCount),
            )}
          </Text>
          <BookingStatusBadge status={status} />
        </Row>
        <Column gap="xs">
          <Text variant="title">{formatShortDate(getCalendarDate(start, timeZone))}</Text>
          <Text variant="section" color={colors.textMuted}>
            {`${formatTime(start, timeZone)} – ${formatBookingEnd(booking)}`}
          </Text>
        </Column>
      </Card>
      {booking.isOutsideHours && (status === 'requested' || status === 'confirmed') && (
        <Banner
          icon="moon"
          color={colors.warning}
          message="This time is outside your opening hours."
        />
      )}
      <UnreachableBanner reason={booking.unreachableReason} />
      {booking.isPhoneUnconfirmed && !booking.unreachableReason && (
        <Banner
          icon="alert-triangle"
          color={colors.warning}
          message="Number not confirmed. This customer gets updates in the app, but no texts."
        />
      )}
      <ListCard>
        <ListRow
          title={customerName}
          subtitle={formatOptionalPhone(getCallNumber(booking))}
          leading={<InitialsTile name={customerName} />}
          onPress={customerId ? () => navigation.navigate('Customer', { customerId }) : undefined}
        />
        <ListRow
          title={formatVehicleName(vehicle)}
          subtitle={booking.serviceName ?? (quoteId ? 'Quoted work' : 'No service chosen')}
          leading={<IconTile icon="car" />}
          trailing={<Plate plate={vehicle.plate} />}
        />
        {quoteId && (
          <ListRow
            title="View quote"
            subtitle="Becomes the job card at check-in"
            leading={<IconTile icon="file-invoice-dollar" />}
            onPress={() => navigation.navigate('JobCard', { jobId: quoteId })}
          />
        )}
        {note !== null && (
          <ListRow
            title="Note"
            subtitle={note}
            leading={<IconTile icon="comment" color={colors.blue} />}
          />
        )}
      </ListCard>
    </>
  );
}
