import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Part } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { useCurrentGarage } from '@/context/account-context';
import { formatMoney, formatQuantity } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { getStockStatus } from './stock-status';

interface PartListCardProps {
  part: Part;
  isLocationVisible: boolean;
}

export function PartListCard({ part, isLocationVisible }: PartListCardProps): ReactElement {
  const navigation = useNavigation();
  const { currency } = useCurrentGarage();
  const { label, icon, color } = getStockStatus(part);
  return (
    <Card onPress={() => navigation.navigate('Part', { partId: part.id })}>
      <Row>
        <IconTile icon={icon} color={color} />
        <Column gap="none" isFlexible>
          <Text variant="label" numberOfLines={2}>
            {part.name}
          </Text>
          <Text variant="caption">
            {joinDetails(part.sku, isLocationVisible && part.locationName)}
          </Text>
        </Column>
        <Column gap="none" align="flex-end">
          <Text variant="section" color={part.isLowStock ? color : undefined}>
            {formatQuantity(part.qty)}
          </Text>
          <Text variant="caption">min. {formatQuantity(part.minQty)}</Text>
        </Column>
      </Row>
      <Row gap="sm">
        <Text variant="label">{formatMoney(part.price, currency)}</Text>
        <Text variant="caption" isFlexible>
          cost {formatMoney(part.cost, currency)}
        </Text>
        {part.isLowStock && <Badge label={label} color={color} />}
      </Row>
    </Card>
  );
}
