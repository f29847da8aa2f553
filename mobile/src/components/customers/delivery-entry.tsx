import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Delivery } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import type { TimelineEntry } from '@/components/ui/timeline';
import { colors, spacing } from '@/constants/theme';

interface StatusBadge {
  label: string;
  color: string;
}

const TRACKING_URL_PATTERN = / https?:\S+$/;
const TITLE_BY_CHANNEL: Record<Delivery['channel'], string> = {
  sms: 'SMS to customer',
  push: 'Push to customer',
  email: 'Email to customer',
};
const BADGE_BY_STATUS: Record<Delivery['status'], StatusBadge> = {
  pending: { label: 'Sending', color: colors.warning },
  sent: { label: 'Sent', color: colors.success },
  failed: { label: 'Not sent', color: colors.danger },
};
const BADGE_BY_FAILURE_REASON: Record<NonNullable<Delivery['failureReason']>, StatusBadge> = {
  gateway_error: BADGE_BY_STATUS.failed,
  daily_limit: { label: 'Daily SMS limit reached', color: colors.danger },
  server_limit: { label: 'Baylight’s daily limit reached', color: colors.danger },
  premium_number: { label: 'Can’t text premium numbers', color: colors.danger },
  country_not_allowed: { label: 'Can’t text this country', color: colors.danger },
  phone_blocked: { label: 'Customer replied STOP', color: colors.danger },
  superseded: { label: 'Replaced by a newer update', color: colors.textMuted },
};
const BADGE_BY_RECEIPT_STATUS: Record<NonNullable<Delivery['receiptStatus']>, StatusBadge> = {
  delivered: { label: 'Delivered', color: colors.success },
  undelivered: { label: 'Not delivered', color: colors.danger },
};

function selectBadge({ status, failureReason, receiptStatus }: Delivery): StatusBadge {
  if (receiptStatus) {
    return BADGE_BY_RECEIPT_STATUS[receiptStatus];
  }
  return failureReason ? BADGE_BY_FAILURE_REASON[failureReason] : BADGE_BY_STATUS[status];
}

function DeliveryStatus({
  delivery,
  onResend,
}: {
  delivery: Delivery;
  onResend: (deliveryId: string) => Promise<void>;
}): ReactElement {
  return (
    <Row justify="space-between" isWrapping style={styles.row}>
      <Badge {...selectBadge(delivery)} />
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
