import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useParts } from '@/api/parts';
import { GarageTabHeader } from '@/components/garage/garage-tab-header';
import { useImportAction } from '@/components/garage/use-import-action';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { NO_MATCHES, PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { getPartFilter, PART_FILTERS, type PartFilterName } from './part-filters';
import { PartListCard } from './part-list-card';

export type InventoryParams = { filter?: PartFilterName } | undefined;

export function InventoryScreen({ route }: { route: { params?: InventoryParams } }): ReactElement {
  const navigation = useNavigation();
  const locationId = useSelectedLocation()?.id;
  const filter = getPartFilter(route.params?.filter);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = useParts({ ...filter.query, locationId, search });
  const importAction = useImportAction('parts');
  const emptyListState = {
    ...filter.emptyState,
    action: filter.value === 'all' ? importAction : undefined,
  };

  const header = (
    <GarageTabHeader title="Inventory">
      <SearchField placeholder="Part name or SKU" value={searchText} onChange={setSearchText} />
    </GarageTabHeader>
  );
  const filterChips = (
    <Chips
      label="Filter parts"
      options={PART_FILTERS}
      value={filter.value}
      onChange={(value) => navigation.dispatch(CommonActions.setParams({ filter: value }))}
    />
  );
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        toolbar={filterChips}
        emptyState={search ? NO_MATCHES : emptyListState}
        renderItem={(part) => <PartListCard part={part} isLocationVisible={!locationId} />}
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
