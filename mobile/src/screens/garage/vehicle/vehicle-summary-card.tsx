import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Customer } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon, SolidIcon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Plate } from '@/components/vehicles/plate';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { colors, sizes, spacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { formatOdometer } from '@/lib/vehicles';
import { copyText } from '@/platform/clipboard';

export function VehicleSummaryCard({
  vehicle,
}: {
  vehicle: Customer['vehicles'][number];
}): ReactElement {
  const { vin, note } = vehicle;
  const odometerText = formatOdometer(vehicle);
  const { runAction: copyVin } = useAsyncAction(() => copyText('VIN', vin ?? ''));
  return (
    <Card>
      <Column align="center">
        <VehicleDrawing vehicle={vehicle} width={230} />
      </Column>
      <Row gap="sm" justify="space-between" isWrapping>
        {odometerText ? (
          <Text variant="title">{odometerText}</Text>
        ) : (
          <Text color={colors.textMuted}>No odometer reading</Text>
        )}
        <Row gap="sm">
          {vehicle.isArchived && <Badge label="Archived" color={colors.textMuted} />}
          <Plate plate={vehicle.plate} />
        </Row>
      </Row>
      {vin !== null && (
        <Touchable aria-label={`Copy VIN ${vin}`} onPress={copyVin} style={styles.vinRow}>
          <Text variant="plate" color={colors.textMuted} isFlexible>
            {vin}
          </Text>
          <Icon name="copy" color={colors.accent} />
        </Touchable>
      )}
      {Boolean(note) && (
        <Row gap="sm" align="flex-start">
          <View style={styles.noteIcon}>
            <SolidIcon name="thumbtack" size={12} color={colors.warning} />
          </View>
          <Text variant="caption" color={colors.text} isFlexible selectable>
            {note}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Keeps the full touch target without making the card taller.
  vinRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  noteIcon: { paddingTop: 3 },
});
