import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Part } from '@/api/schema.generated';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { useCurrentGarage } from '@/context/account-context';
import { useLocationLabel } from '@/hooks/use-location-label';
import { formatMoney, formatQuantity } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { getStockStatus } from './stock-status';

export function PartListRow({ part }: { part: Part }): ReactElement {
  const navigation = useNavigation();
  const { currency } = useCurrentGarage();
  const locationLabel = useLocationLabel(part.locationId);
  const { label, icon, color } = getStockStatus(part);
  const prices = joinDetails(
    formatMoney(part.price, currency),
    `cost\u00A0${formatMoney(part.cost, currency)}`,
  );
  return (
    <ListRow
      title={part.name}
      subtitle={joinDetails(part.sku, part.shelf, prices, locationLabel)}
      leading={<IconTile icon={icon} color={color} />}
      trailing={
        <Column gap="none" align="flex-end">
          <Text
            variant="label"
            color={part.isLowStock ? color : undefined}
            aria-label={`${label}: ${formatQuantity(part.qty)}`}
          >
            {formatQuantity(part.qty)}
          </Text>
          {part.minQty !== null && (
            <Text variant="caption">
              {joinDetails(part.isLowStock && 'Low', `min. ${formatQuantity(part.minQty)}`)}
            </Text>
          )}
        </Column>
      }
      onPress={() => navigation.navigate('Part', { partId: part.id })}
    />
  );
}
