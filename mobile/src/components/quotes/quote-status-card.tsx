import type { ReactElement, ReactNode } from 'react';
import type { CustomerQuoteState, VehicleSummary } from '@/api/schema.generated';
import { Card, Divider } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { formatVehicleName } from '@/lib/vehicles';
import { formatQuoteInstruction, QUOTE_APPEARANCE } from './quote-messages';

interface QuoteStatusCardProps {
  quote: CustomerQuoteState;
  vehicle: VehicleSummary;
  /** Displayed below the vehicle's name. */
  description: string;
  children?: ReactNode;
}

/** The customer's summary of a quote. It has no bay scene, because the vehicle is not checked in. */
export function QuoteStatusCard({
  quote,
  vehicle,
  description,
  children,
}: QuoteStatusCardProps): ReactElement {
  const { headline, icon, color } = QUOTE_APPEARANCE[quote.status];
  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon={icon} color={color} />
        <LiveRegion announcement={headline} isFlexible>
          <Text variant="headline" role="heading">
            {headline}
          </Text>
          <Text variant="caption">{formatQuoteInstruction(quote)}</Text>
        </LiveRegion>
      </Row>
      <Divider />
      <Row>
        <VehicleDrawing vehicle={vehicle} width={96} />
        <Column gap="none" isFlexible>
          <Text variant="label">{formatVehicleName(vehicle)}</Text>
          <Text variant="caption" numberOfLines={3}>
            {description}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
