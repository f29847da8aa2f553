import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useParts } from '@/api/parts';
import { GarageTabHeader } from '@/components/garage/garage-tab-header';
import { useImportAction } from '@/components/garage/use-import-action';
import { useListFilter } from '@/components/garage/use-list-filter';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { NO_MATCHES, PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { getPartFilter, PART_FILTERS, type PartFilterName } from './part-filters';
import { PartListCard } from './part-list-card';

export type InventoryParams = { filter?: PartFilterName } | undefined;

export function InventoryScreen({ route }: { route: { params?: InventoryParams } }): ReactElement {
  const navigation = useNavigation();
  const locationId = useSelectedLocation()?.id;
  const { filter, setFilter, searchText, setSearchText, search } = useListFilter(
    route.params,
    'all',
  );
  const partFilter = getPartFilter(filter);
  const query = useParts({ ...partFilter.query, locationId, search });
  const importAction = useImportAction('parts');
  const emptyListState = {
    ...partFilter.emptyState,
    action: filter === 'all' ? importAction : undefined,
  };

  const header = (
    <GarageTabHeader title="Inventory">
      <SearchField placeholder="Part name or SKU" value={searchText} onChange={setSearchText} />
    </GarageTabHeader>
  );
  const filterChips = (
    <Chips label="Filter parts" options={PART_FILTERS} value={filter} onChange={setFilter} />
  );
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        toolbar={filterChips}
        emptyState={search ? NO_MATCHES : emptyListState}
        renderItem={(part) => <PartListCard part={part} />}
      />
      <ActionBar>
        <Button
          label="Add part"
          icon="plus"
          isFlexible
          onPress={() => navigation.navigate('NewPart')}
        />
      </ActionBar>
    </Screen>
  );
}
