import { type ReactElement, useState } from 'react';
import { useDirectoryLocations } from '@/api/directory';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { NO_MATCHES, PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { InitialsTile } from '@/components/ui/tiles';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { NO_GARAGES } from '../garages/directory-wording';

interface GarageSearchProps {
  hasUnsavedChanges: boolean;
  onSelect: (locationId: string) => void;
}

export function GarageSearch({ hasUnsavedChanges, onSelect }: GarageSearchProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = useDirectoryLocations({ search });
  useDiscardGuard(hasUnsavedChanges);
  const header = (
    <ScreenHeader title="Book a visit" subtitle="Choose a garage">
      <SearchField
        placeholder="Garage, town or postcode"
        value={searchText}
        onChange={setSearchText}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        emptyState={search ? NO_MATCHES : NO_GARAGES}
        renderItem={(location) => (
          <ListCard>
            <ListRow
              title={location.garageName}
              subtitle={`${location.address}, ${location.town}`}
              leading={<InitialsTile name={location.garageName} />}
              onPress={() => onSelect(location.id)}
            />
          </ListCard>
        )}
      />
    </Screen>
  );
}
