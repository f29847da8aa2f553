import type { ReactElement } from 'react';
import { SEARCH_PLACEHOLDER } from '@/components/garage/garage-tab-header';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SearchField } from '@/components/ui/search-field';
import { StateMessage } from '@/components/ui/state-message';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { useIsWideWindow } from '@/hooks/use-is-wide-window';
import { useSearch } from '@/hooks/use-search';
import { normalizeSearchText } from '@/lib/search-text';
import { SearchResults } from './search-results';

export function SearchScreen(): ReactElement {
  const { searchText, setSearchText, search } = useSearch();
  const isWide = useIsWideWindow();
  const field = (
    <SearchField
      placeholder={SEARCH_PLACEHOLDER}
      value={searchText}
      onChange={setSearchText}
      autoFocus
    />
  );
  const header = (
    <ScreenHeader title="Search" center={isWide && field}>
      {!isWide && field}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      {/* The API treats a search without letters or digits as no filter. */}
      {search && normalizeSearchText(search) ? (
        <SearchResults search={search} />
      ) : (
        <ScrollContent>
          {/* Keeps the message at the top, above the keyboard. */}
          <Column>
            <StateMessage
              drawing={<VehicleDrawing width={180} />}
              title="Find anything in your garage"
              message="Type a plate, a VIN, a name, a phone number, or a number such as JC-123, Q-8 or INV-71."
            />
          </Column>
        </ScrollContent>
      )}
    </Screen>
  );
}
