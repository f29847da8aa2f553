import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBookingCalendarFile } from '@/api/own-bookings';
import type { OwnBooking } from '@/api/schema.generated';
import { PushPrompt } from '@/components/account/push-prompt';
import { BookingStatusBadge } from '@/components/bookings/booking-status-badge';
import { formatBookingEnd } from '@/components/bookings/booking-times';
import { getBookingTitle } from '@/components/bookings/own-booking-row';
import { Button } from '@/components/ui/button';
import { Card, Divider, ListCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { Plate } from '@/components/vehicles/plate';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCalendarDate, formatTime, getCalendarDate, hasDeviceUtcOffset } from '@/lib/dates';
import { formatVehicleName } from '@/lib/vehicles';
import { getWorkIcon } from '@/lib/work-icons';
import { BookingChangeButtons } from './booking-change-buttons';
import { getStatusExplanation, isBookingChangeable, isBookingOverdue } from './booking-messages';

const DATE_FORMAT = { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' } as const;

export function BookingDetails({ booking }: { booking: OwnBooking }): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { shareFile } = useBookingCalendarFile(booking.id);
  const { start, timeZone, vehicle, locationId, quoteId } = booking;
  return (
    <ScrollContent>
      <Card>
        <Column gap="xs">
          <Row gap="xs" justify="space-between" isWrapping>
            <Text variant="display">{formatTime(start, timeZone)}</Text>
            <BookingStatusBadge status={booking.status} />
          </Row>
          <Text variant="label">
            {formatCalendarDate(getCalendarDate(start, timeZone), DATE_FORMAT)}
          </Text>
          <Text variant="caption">{`Until about ${formatBookingEnd(booking)}`}</Text>
          {!hasDeviceUtcOffset(timeZone, new Date(start)) && (
            <Text variant="caption">In the garage’s time zone</Text>
          )}
        </Column>
        <Text color={colors.textMuted}>{getStatusExplanation(booking, now)}</Text>
        {booking.status === 'confirmed' && !isBookingOverdue(booking, now) && (
          <Button
            label="Add to calendar"
            icon="calendar"
            variant="tinted"
            isCompact
            onPress={shareFile}
          />
        )}
        <Divider />
        <Row>
          <VehicleDrawing vehicle={vehicle} width={112} />
          <Column gap="xs" align="flex-start" isFlexible>
            <Text variant="label">{formatVehicleName(vehicle)}</Text>
            <Plate plate={vehicle.plate} />
          </Column>
        </Row>
      </Card>
      <ListCard>
        <ListRow
          title={getBookingTitle(booking)}
          subtitle={booking.note}
          leading={<IconTile icon={getWorkIcon(getBookingTitle(booking))} />}
          onPress={quoteId ? () => navigation.navigate('OwnerJob', { jobId: quoteId }) : undefined}
        />
        <ListRow
          title={booking.locationName}
          subtitle={booking.locationAddress}
          leading={<IconTile icon="location-dot" />}
          onPress={
            booking.isLocationBookable
              ? () => navigation.navigate('GarageDetail', { locationId })
              : undefined
          }
        />
      </ListCard>
      {isBookingChangeable(booking) && <BookingChangeButtons booking={booking} />}
      {booking.status === 'requested' && <PushPrompt />}
    </ScrollContent>
  );
}
