import type { ReactElement, ReactNode } from 'react';
import { BookingStatusBadge } from '@/components/bookings/booking-status-badge';
import { formatBookingEnd } from '@/components/bookings/booking-times';
import { getBookingTitle } from '@/components/bookings/own-booking-row';
import { Card, Divider, ListCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { Plate } from '@/components/vehicles/plate';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { colors } from '@/constants/theme';
import { formatCalendarDate, formatTime, getCalendarDate, hasDeviceUtcOffset } from '@/lib/dates';
import { formatVehicleName } from '@/lib/vehicles';
import { getWorkIcon } from '@/lib/work-icons';
import type { CustomerBooking } from './booking-messages';

const DATE_FORMAT = { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' } as const;

interface BookingSummaryProps {
  booking: CustomerBooking;
  explanation: string;
  /** A button below `explanation`. */
  action?: ReactNode;
  onOpenWork?: () => void;
  onOpenLocation?: () => void;
}

export function BookingSummary({
  booking,
  explanation,
  action,
  onOpenWork,
  onOpenLocation,
}: BookingSummaryProps): ReactElement {
  const { start, timeZone, vehicle } = booking;
  return (
    <>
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
        <Text color={colors.textMuted}>{explanation}</Text>
        {action}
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
          onPress={onOpenWork}
        />
        <ListRow
          title={booking.locationName}
          subtitle={
            booking.locationAddress === booking.locationName ? undefined : booking.locationAddress
          }
          leading={<IconTile icon="location-dot" />}
          onPress={onOpenLocation}
        />
      </ListCard>
    </>
  );
}
