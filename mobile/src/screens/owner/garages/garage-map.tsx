import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { DirectoryLocationSummary } from '@/api/schema.generated';
import type { PagedQuery } from '@/api/use-api-query';
import { ListCard } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { colors, spacing } from '@/constants/theme';
import { formatCount } from '@/lib/text';
import type { Coordinates } from '@/platform/app-services';
import { GarageRow } from './garage-row';
import { calculateRegion, isSamePosition } from './map-geometry';

interface GarageMapProps {
  query: PagedQuery<DirectoryLocationSummary>;
  onSelect: (locationId: string) => void;
}

/** Locations that were geocoded to the same town or postcode share one marker. */
function NativeGarageMap({ query, onSelect }: GarageMapProps): ReactElement | null {
  const [selectedId, setSelectedId] = useState<string>();
  const locations = query.data ?? [];
  const [firstLocation] = locations;
  if (!firstLocation) {
    return null;
  }
  const selectedLocation = locations.find(({ id }) => id === selectedId) ?? firstLocation;

  function listLocationsAt(position: Coordinates): DirectoryLocationSummary[] {
    return locations.filter((location) => isSamePosition(location, position));
  }

  function renderMarker(location: DirectoryLocationSummary): ReactElement {
    const locationCount = listLocationsAt(location).length;
    const title = locationCount === 1 ? location.garageName : formatCount(locationCount, 'garage');
    return (
      <Marker
        key={location.id}
        title={title}
        accessibilityLabel={`${title} on the map`}
        coordinate={{ latitude: location.lat, longitude: location.lng }}
        pinColor={colors.accent}
        onPress={() => setSelectedId(location.id)}
        onCalloutPress={locationCount === 1 ? () => onSelect(location.id) : undefined}
      />
    );
  }

  return (
    <Column gap="none" isFlexible style={styles.container}>
      <View style={styles.map}>
        <MapView
          // `initialRegion` applies once, so other results need a new map.
          key={firstLocation.id}
          initialRegion={calculateRegion(firstLocation, locations)}
          userInterfaceStyle="dark"
          toolbarEnabled={false}
          style={styles.map}
        >
          {locations
            .filter((location) => listLocationsAt(location)[0] === location)
            .map(renderMarker)}
        </MapView>
        <View style={styles.loadButton}>
          <LoadMoreButton query={query} label="Show more garages" />
        </View>
      </View>
      <ScrollView key={selectedLocation.id} alwaysBounceVertical={false} style={styles.cardList}>
        <Column style={styles.cards}>
          {listLocationsAt(selectedLocation).map((location) => (
            <ListCard key={location.id}>
              <GarageRow location={location} onSelect={onSelect} />
            </ListCard>
          ))}
        </Column>
      </ScrollView>
    </Column>
  );
}

/** Null in an Android build without a maps key, where mounting a map would crash the app. */
export const GarageMap =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey ? NativeGarageMap : null;

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md },
  map: { flex: 1 },
  loadButton: { position: 'absolute', top: spacing.md, alignSelf: 'center' },
  cardList: { flexGrow: 0, maxHeight: '42%' },
  cards: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
