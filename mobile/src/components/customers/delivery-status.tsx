import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Delivery } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { colors, spacing } from '@/constants/theme';

const BADGE_BY_STATUS: Record<Delivery['status'], { label: string; color: string }> = {
  pending: { label: 'Sending', color: colors.warning },
  sent: { label: 'Sent', color: colors.success },
  failed: { label: 'Not sent', color: colors.danger },
};

export function DeliveryStatus({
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
