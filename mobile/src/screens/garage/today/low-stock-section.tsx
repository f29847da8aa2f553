import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useParts } from '@/api/parts';
import type { Part } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useLocationLabel } from '@/hooks/use-location-label';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatQuantity } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { getStockStatus } from '../inventory/stock-status';

const MAX_ALERT_COUNT = 5;

function LowStockRow({ part }: { part: Part }): ReactElement {
  const navigation = useNavigation();
  const locationLabel = useLocationLabel(part.locationId);
  const { icon, color } = getStockStatus(part);
  return (
    <ListRow
      title={part.name}
      subtitle={joinDetails(
        part.qty > 0 ? `${formatQuantity(part.qty)} left` : 'None left',
        part.minQty !== null && `minimum ${formatQuantity(part.minQty)}`,
        locationLabel,
      )}
      leading={<IconTile icon={icon} color={color} />}
      onPress={() => navigation.navigate('Part', { partId: part.id })}
      control={
        <Button
          label="Restock"
          accessibilityLabel={`Restock ${part.name}`}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('AdjustStock', { partId: part.id })}
        />
      }
    />
  );
}

export function LowStockSection(): ReactElement {
  const navigation = useNavigation();
  const query = useParts({ locationId: useSelectedLocation()?.id, isLowStock: 'true' });

  function openInventory(): void {
    const filter = query.data?.length ? 'low_stock' : 'all';
    navigation.navigate('GarageTabs', { screen: 'Inventory', params: { filter } });
  }

  return (
    <Section
      title="Low stock"
      action={{ label: 'Inventory', accessibilityLabel: 'Open inventory', onPress: openInventory }}
    >
      <QueryState query={query} isInline>
        {(parts) => (
          <ListCard>
            {parts.length === 0 && (
              <ListRow
                title="No low-stock alerts"
                subtitle="A part appears here at its minimum level."
                leading={<IconTile icon="circle-check" color={colors.success} />}
              />
            )}
            {parts.slice(0, MAX_ALERT_COUNT).map((part) => (
              <LowStockRow key={part.id} part={part} />
            ))}
            {parts.length > MAX_ALERT_COUNT && (
              <ListRow title="See all low stock" onPress={openInventory} />
            )}
          </ListCard>
        )}
      </QueryState>
    </Section>
  );
}
