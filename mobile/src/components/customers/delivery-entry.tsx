import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Delivery } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import type { TimelineEntry } from '@/components/ui/timeline';
import { colors, spacing } from '@/constants/theme';

const TRACKING_URL_PATTERN = / https?:\S+$/;
const TITLE_BY_CHANNEL: Record<Delivery['channel'], string> = {
  sms: 'SMS to customer',
  push: 'Push to customer',
  email: 'Email to customer',
};
const BADGE_BY_STATUS: Record<Delivery['status'], { label: string; color: string }> = {
  pending: { label: 'Sending', color: colors.warning },
  sent: { label: 'Sent', color: colors.success },
  failed: { label: 'Not sent', color: colors.danger },
};

function DeliveryStatus({
  delivery,
  onResend,
}: {
  delivery: Delivery;
  onResend: (deliveryId: string) => Promise<void>;
}): ReactElement {
  const { label, color } = BADGE_BY_STATUS[delivery.status];
  return (
    <Row justify="space-between" isWrapping style={styles.row}>
      <Badge
        label={delivery.failureReason === 'daily_limit' ? 'Daily SMS limit reached' : label}
        color={color}
      />
      {delivery.canResend && (
        <Button label="Resend" variant="tinted" isCompact onPress={() => onResend(delivery.id)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
});

export function createDeliveryEntry(
  delivery: Delivery,
  onResend: (deliveryId: string) => Promise<void>,
): TimelineEntry & { at: string } {
  const { id, createdAt, channel, title, text, recipientEmail } = delivery;
  return {
    id,
    at: createdAt,
    color: colors.switchTrack,
    title: TITLE_BY_CHANNEL[channel],
    detail: recipientEmail ? `${title}\n${recipientEmail}` : text.replace(TRACKING_URL_PATTERN, ''),
    footer: <DeliveryStatus delivery={delivery} onResend={onResend} />,
  };
}
