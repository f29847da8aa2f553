import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDirectoryLocations } from '@/api/directory';
import { TabHeader } from '@/components/account/tab-header';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { usePreferences } from '@/hooks/use-preferences';
import { useSearch } from '@/hooks/use-search';
import { formatLocalityName } from '@/lib/addresses';
import { localizeSpelling } from '@/lib/spelling';
import type { Coordinates } from '@/platform/app-services';
import { GarageList } from './garage-list';
import { GarageMap } from './garage-map';
import { LocalitySuggestions } from './locality-suggestions';
import { NearMeNotice } from './near-me-notice';
import { useNearMe } from './use-near-me';
import { useOpenGarage } from './use-open-garage';

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'map', label: 'Map' },
];

export function GaragesScreen(): ReactElement {
  const openGarage = useOpenGarage();
  const isNarrowWindow = useIsNarrowWindow();
  const { searchText, setSearchText, search } = useSearch();
  const [{ searchOrigin: origin }, updatePreferences] = usePreferences();
  const [view, setView] = useState('list');
  const query = useDirectoryLocations({ search, ...origin?.position });

  function selectOrigin(name: string | null, { lat, lng }: Coordinates): void {
    Keyboard.dismiss();
    setSearchText('');
    updatePreferences({ searchOrigin: { name, position: { lat, lng } } });
  }

  const nearMe = useNearMe((position) => selectOrigin(null, position));
  const isTownRequired = nearMe.notice === 'denied' || nearMe.notice === 'unavailable';

  function changeSearchText(text: string): void {
    setSearchText(text);
    setView('list');
    nearMe.dismissNotice();
  }

  function changeView(selectedView: string): void {
    setView(selectedView);
    nearMe.dismissNotice();
  }

  const header = (
    <TabHeader
      title="Garages"
      subtitle={origin ? `Nearest to ${origin.name ?? 'your last position'}` : 'Find one near you'}
    >
      <Row gap="sm" align="stretch">
        <Column isFlexible>
          <SearchField
            placeholder={
              isTownRequired
                ? localizeSpelling('Town or postcode')
                : localizeSpelling('Name or town')
            }
            value={searchText}
            onChange={changeSearchText}
          />
        </Column>
        <Button
          label="Near me"
          icon={isNarrowWindow ? undefined : 'crosshair'}
          variant="tinted"
          isCompact
          onPress={nearMe.startSearch}
        />
      </Row>
    </TabHeader>
  );
  const suggestions = search ? (
    <LocalitySuggestions
      search={search}
      onSelect={(locality) => selectOrigin(formatLocalityName(locality), locality)}
    />
  ) : null;
  // Only the list view renders notices and the empty, loading and error states.
  const visibleView = nearMe.notice || !query.data?.length ? 'list' : view;

  return (
    <Screen header={header}>
      {GarageMap && (
        <View style={styles.toolbar}>
          <Chips label="View" options={VIEW_OPTIONS} value={visibleView} onChange={changeView} />
        </View>
      )}
      {GarageMap && visibleView === 'map' ? (
        <GarageMap query={query} onSelect={openGarage} />
      ) : (
        <GarageList
          // A new origin or notice starts at the top of the list.
          key={`${origin?.name}:${nearMe.notice}`}
          query={query}
          isSearching={Boolean(search)}
          header={nearMe.notice ? <NearMeNotice {...nearMe} /> : suggestions}
          onSelect={openGarage}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
