import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Part } from '@/api/schema.generated';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { spacing } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { useLocationLabel } from '@/hooks/use-location-label';
import { formatMoney, formatQuantity } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { getStockStatus } from './stock-status';

export function PartListCard({ part }: { part: Part }): ReactElement {
  const navigation = useNavigation();
  const { currency } = useCurrentGarage();
  const locationLabel = useLocationLabel(part.locationId);
  const { label, icon, color } = getStockStatus(part);
  return (
    <Card onPress={() => navigation.navigate('Part', { partId: part.id })} style={styles.card}>
      <Row>
        <IconTile icon={icon} color={color} />
        <Column gap="none" isFlexible>
          <Text variant="label" numberOfLines={2}>
            {part.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {joinDetails(part.sku, locationLabel)}
          </Text>
          <Text variant="caption">
            <Text variant="captionStrong">{formatMoney(part.price, currency)}</Text>
            {` · cost ${formatMoney(part.cost, currency)}`}
          </Text>
          {part.isLowStock && (
            <Text variant="captionStrong" color={color}>
              {label}
            </Text>
          )}
        </Column>
        <Column gap="none" align="flex-end">
          <Text variant="section" color={part.isLowStock ? color : undefined}>
            {formatQuantity(part.qty)}
          </Text>
          <Text variant="caption">min. {formatQuantity(part.minQty)}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
