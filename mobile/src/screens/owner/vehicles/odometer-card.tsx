import { type ReactElement, useState } from 'react';
import type { Vehicle } from '@/api/schema.generated';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Plate } from '@/components/vehicles/plate';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { colors } from '@/constants/theme';
import { formatOdometer } from '@/lib/vehicles';
import { OdometerSheet } from './odometer-sheet';

export function OdometerCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const reading = formatOdometer(vehicle) ?? 'Not recorded';
  return (
    <Card>
      <Column align="center">
        <VehicleDrawing vehicle={vehicle} width={240} />
      </Column>
      <Touchable
        aria-label={`Update odometer of ${vehicle.plate}, ${reading}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant="caption">Odometer</Text>
        <Row justify="space-between" gap="sm" isWrapping>
          <Row gap="sm">
            <Text variant="title">{reading}</Text>
            <Icon name="edit-2" size={16} color={colors.accent} />
          </Row>
          <Plate plate={vehicle.plate} />
        </Row>
      </Touchable>
      {isSheetOpen && <OdometerSheet vehicle={vehicle} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
