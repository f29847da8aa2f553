import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Booking } from '@/api/schema.generated';
import { BOOKING_STATUSES } from '@/components/bookings/booking-status-badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getTint, radii, spacing, typography } from '@/constants/theme';
import { useLocationLabel } from '@/hooks/use-location-label';
import { formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { formatModelAndPlate } from '@/lib/vehicles';
import { CaptionLines } from './caption-lines';

const MARGIN = 2;
const TOP_PADDING = 6;

interface CalendarEventProps {
  booking: Booking;
  /** Limits the text to the whole lines that fit. By default the event is as high as its text. */
  height?: number;
  timeLabel?: string;
}

export function CalendarEvent({
  booking,
  height = Infinity,
  timeLabel,
}: CalendarEventProps): ReactElement {
  const navigation = useNavigation();
  const locationLabel = useLocationLabel(booking.locationId);
  const { customerName, status, start, timeZone } = booking;
  const { label, color } = BOOKING_STATUSES[status];
  const lineHeight = typography.caption.lineHeight * useWindowDimensions().fontScale;
  const lineCount = Math.floor((height - 2 * MARGIN - TOP_PADDING) / lineHeight);
  const hasStatusLine = status !== 'confirmed';
  const details = [locationLabel, booking.serviceName, formatModelAndPlate(booking.vehicle)]
    .filter(Boolean)
    .slice(0, Math.max(0, lineCount - (hasStatusLine ? 2 : 1)));

  return (
    <Touchable
      aria-label={joinDetails(formatTime(start, timeZone), customerName, label, locationLabel)}
      onPress={() => navigation.navigate('Appointment', { bookingId: booking.id })}
      style={[
        styles.event,
        Number.isFinite(height) ? styles.fixedHeight : styles.contentHeight,
        status === 'requested' ? styles.dashedBorder : styles.leftBorder,
        { borderColor: color, backgroundColor: getTint(color) },
      ]}
    >
      {timeLabel !== undefined && (
        <Text variant="caption" color={color}>
          {timeLabel}
        </Text>
      )}
      <Text variant="captionStrong" numberOfLines={1}>
        {customerName}
      </Text>
      {hasStatusLine && (
        <Text variant="caption" color={color} numberOfLines={1}>
          {label}
        </Text>
      )}
      <CaptionLines lines={details} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  event: {
    margin: MARGIN,
    paddingHorizontal: spacing.sm,
    paddingTop: TOP_PADDING,
    borderRadius: radii.badge,
    overflow: 'hidden',
  },
  fixedHeight: { flex: 1 },
  contentHeight: { paddingBottom: TOP_PADDING },
  dashedBorder: { borderWidth: 1, borderStyle: 'dashed' },
  leftBorder: { borderLeftWidth: 3 },
});
