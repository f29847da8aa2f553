import type { ReactElement } from 'react';
import type { Customer } from '@/api/schema.generated';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { Plate } from '@/components/vehicles/plate';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { formatOdometer } from '@/lib/vehicles';

interface VehicleOverviewProps {
  customer: Customer;
  vehicle: Customer['vehicles'][number];
}

export function VehicleOverview({ vehicle }: VehicleOverviewProps): ReactElement {
  return (
    <ScrollContent>
      <Card>
        <VehicleDrawing vehicle={vehicle} width={230} />
        <Row>
          <Text variant="title" isFlexible>
            {formatOdometer(vehicle)}
          </Text>
          <Plate plate={vehicle.plate} />
        </Row>
      </Card>
    </ScrollContent>
  );
}
