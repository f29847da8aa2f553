import type { ReactElement } from 'react';
import { useDirectoryLocations } from '@/api/directory';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { usePreferences } from '@/hooks/use-preferences';
import { useSearch } from '@/hooks/use-search';
import { localizeSpelling } from '@/lib/spelling';
import { GarageList } from '../garages/garage-list';

interface GarageSearchProps {
  hasUnsavedChanges: boolean;
  onSelect: (locationId: string) => void;
}

export function GarageSearch({ hasUnsavedChanges, onSelect }: GarageSearchProps): ReactElement {
  const { searchText, setSearchText, search } = useSearch();
  const [{ searchOrigin }] = usePreferences();
  const query = useDirectoryLocations({ search, ...searchOrigin?.position });
  useDiscardGuard(hasUnsavedChanges);
  const header = (
    <ScreenHeader title="Book a visit" subtitle="Choose a garage">
      <SearchField
        placeholder={localizeSpelling('Garage, town or postcode')}
        value={searchText}
        onChange={setSearchText}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <GarageList query={query} isSearching={Boolean(search)} onSelect={onSelect} />
    </Screen>
  );
}
