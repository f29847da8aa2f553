import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useParts } from '@/api/parts';
import { GarageTabScreen } from '@/components/garage/garage-tab-screen';
import { useImportAction } from '@/components/garage/use-import-action';
import { useListFilter } from '@/components/garage/use-list-filter';
import { Chips } from '@/components/ui/chips';
import { NO_MATCHES, PagedList } from '@/components/ui/paged-list';
import { SearchField } from '@/components/ui/search-field';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { OrderList } from '../orders/order-list';
import { SuggestionList } from '../orders/suggestion-list';
import { type InventorySegment, InventorySegments } from './inventory-segments';
import { getPartFilter, PART_FILTERS, type PartFilterName } from './part-filters';
import { PartListRow } from './part-list-row';
import { ScanPartButton } from './scan-part-button';

export type InventoryParams = { filter?: PartFilterName; segment?: InventorySegment } | undefined;

export function InventoryScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<{ Inventory: InventoryParams }, 'Inventory'>): ReactElement {
  const { segment = 'stock' } = route.params ?? {};
  const navigation = useNavigation();
  const locationId = useSelectedLocation()?.id;
  const { filter, setFilter, searchText, setSearchText, search } = useListFilter(
    route.params,
    'all',
  );
  const [isReceivedSelected, setIsReceivedSelected] = useState(false);
  const partFilter = getPartFilter(filter);
  const query = useParts({ ...partFilter.query, locationId, search });
  // The default filter omits archived parts, which must stay reachable when no other part exists.
  const { data: archivedParts = [] } = useParts(
    { isArchived: 'true', locationId },
    { enabled: query.data?.length === 0 },
  );
  const importAction = useImportAction('parts');
  const emptyListState = {
    ...partFilter.emptyState,
    action: filter === 'all' ? importAction : undefined,
  };

  function selectSegment(value: InventorySegment, { isReceived = false } = {}): void {
    setIsReceivedSelected(isReceived);
    tabNavigation.setParams({ segment: value, filter });
  }

  const toolbar = (
    <>
      <SearchField
        placeholder="Part name or SKU"
        value={searchText}
        onChange={setSearchText}
        accessory={<ScanPartButton onSearch={setSearchText} />}
      />
      <Chips label="Filter parts" options={PART_FILTERS} value={filter} onChange={setFilter} />
    </>
  );
  const addAction = { label: 'Add part', onPress: () => navigation.navigate('NewPart') };
  return (
    <GarageTabScreen
      title="Inventory"
      segments={<InventorySegments value={segment} onChange={selectSegment} />}
      addAction={segment === 'stock' ? addAction : undefined}
    >
      {segment === 'stock' && (
        <PagedList
          query={query}
          isDivided
          isFiltered={searchText !== '' || filter !== 'all' || archivedParts.length > 0}
          toolbar={toolbar}
          emptyState={search ? NO_MATCHES : emptyListState}
          renderItem={(part) => <PartListRow part={part} />}
        />
      )}
      {segment === 'to_order' && <SuggestionList />}
      {segment === 'on_order' && (
        <OrderList
          openStatus="ordered"
          closedStatus="received"
          isInitiallyClosed={isReceivedSelected}
          emptyAction={{ label: 'See what to order', onPress: () => selectSegment('to_order') }}
        />
      )}
      {segment === 'returns' && (
        <OrderList
          openStatus="to_return"
          closedStatus="credited"
          emptyAction={{
            label: 'See received parts',
            onPress: () => selectSegment('on_order', { isReceived: true }),
          }}
        />
      )}
    </GarageTabScreen>
  );
}
