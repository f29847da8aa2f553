import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FollowUp } from '@/api/schema.generated';
import { AmountText } from '@/components/money/amount-text';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { colors, spacing } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { joinDetails } from '@/lib/text';
import { formatModelAndPlate } from '@/lib/vehicles';
import { startPhoneCall } from '@/platform/phone-call';
import { formatDismissal, formatLastText, formatReason } from './follow-up-messages';

interface FollowUpCardProps {
  followUp: FollowUp;
  onText: () => Promise<void>;
  onSnooze: () => void;
  onStatusChange: (status: 'open' | 'done') => Promise<void>;
}

function FollowUpSummary({ followUp }: { followUp: FollowUp }): ReactElement {
  const { id, kind, jobId, customerId, vehicle, amount } = followUp;
  const navigation = useNavigation();
  const { currency } = useCurrentGarage();
  const now = useCurrentTime();
  const isNarrow = useIsNarrowWindow();
  const subject = kind === 'overdue_invoice' ? followUp.title : formatModelAndPlate(vehicle);

  function openRecord(): void {
    if (kind === 'service_due' || jobId === null) {
      navigation.navigate('Customer', { customerId });
    } else if (kind === 'overdue_invoice') {
      navigation.navigate('Invoice', { invoiceId: id });
    } else {
      navigation.navigate('JobCard', { jobId });
    }
  }

  return (
    <ListRow
      title={followUp.customerName}
      subtitle={
        <>
          <Text variant="caption" numberOfLines={2}>
            {followUp.isUrgent && (
              <Text variant="caption" color={colors.danger}>
                {'Urgent · '}
              </Text>
            )}
            {formatReason(followUp, now)}
          </Text>
          <Text
            variant="caption"
            color={followUp.lastText?.isFailed ? colors.warning : colors.textMuted}
          >
            {joinDetails(subject, formatLastText(followUp, now))}
          </Text>
          {!followUp.textChannel && (
            <Text variant="caption" color={colors.warning}>
              {followUp.customerPhone === null ? 'No mobile number' : 'Can’t be texted'}
            </Text>
          )}
        </>
      }
      leading={!isNarrow && <VehicleDrawing vehicle={vehicle} width={60} />}
      trailing={
        amount !== null && <AmountText variant="label" amount={amount} currency={currency} />
      }
      onPress={openRecord}
    />
  );
}

export function FollowUpCard({
  followUp,
  onText,
  onSnooze,
  onStatusChange,
}: FollowUpCardProps): ReactElement {
  const { customerName, customerPhone } = followUp;
  const actions: ButtonProps[] = [
    { label: 'Text', variant: 'tinted', isDisabled: !followUp.textChannel, onPress: onText },
    {
      label: 'Call',
      isDisabled: customerPhone === null,
      onPress: () => startPhoneCall(customerPhone ?? ''),
    },
    { label: 'Snooze', onPress: onSnooze },
    {
      label: 'Done',
      accessibilityLabel: `Done with ${customerName}`,
      onPress: () => onStatusChange('done'),
    },
  ];
  const actionRows = useIsNarrowWindow() ? [actions.slice(0, 2), actions.slice(2)] : [actions];
  return (
    <Card style={styles.card}>
      <FollowUpSummary followUp={followUp} />
      {followUp.status === 'open' ? (
        actionRows.map((rowActions, rowIndex) => (
          <Row key={rowIndex} gap="sm">
            {rowActions.map((action) => (
              <Button
                key={action.label}
                accessibilityLabel={`${action.label} ${customerName}`}
                variant="secondary"
                isCompact
                isFlexible
                {...action}
              />
            ))}
          </Row>
        ))
      ) : (
        <Row>
          <Text variant="caption" isFlexible>
            {formatDismissal(followUp)}
          </Text>
          <Button
            label="Reopen"
            accessibilityLabel={`Reopen ${customerName}`}
            variant="tinted"
            isCompact
            onPress={() => onStatusChange('open')}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md, gap: 0 },
});
