import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import type { DirectoryLocationSummary } from '@/api/schema.generated';
import type { PagedQuery } from '@/api/use-api-query';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { colors, spacing } from '@/constants/theme';
import { GarageCard } from './garage-card';

const FRAMED_LOCATION_COUNT = 8;
const MIN_SPAN_DEGREES = 0.04;
const MAX_SPAN_DEGREES = 2;

/** Centres on `center`, with a margin around the first results. */
function calculateRegion(
  center: DirectoryLocationSummary,
  locations: DirectoryLocationSummary[],
): Region {
  const spans = locations
    .slice(0, FRAMED_LOCATION_COUNT)
    .map(({ lat, lng }) => 2.5 * Math.hypot(lat - center.lat, lng - center.lng));
  const span = Math.max(MIN_SPAN_DEGREES, ...spans.filter((value) => value <= MAX_SPAN_DEGREES));
  return { latitude: center.lat, longitude: center.lng, latitudeDelta: span, longitudeDelta: span };
}

function NativeGarageMap({
  query,
}: {
  query: PagedQuery<DirectoryLocationSummary>;
}): ReactElement | null {
  const [selectedId, setSelectedId] = useState<string>();
  const locations = query.data ?? [];
  const [firstLocation] = locations;
  if (!firstLocation) {
    return null;
  }
  return (
    <Column isFlexible justify="flex-end" style={styles.container}>
      <MapView
        key={firstLocation.id}
        initialRegion={calculateRegion(firstLocation, locations)}
        userInterfaceStyle="dark"
        toolbarEnabled={false}
        style={styles.map}
      >
        {locations.map(({ id, garageName, lat, lng }) => (
          <Marker
            key={id}
            title={garageName}
            accessibilityLabel={`${garageName} on the map`}
            coordinate={{ latitude: lat, longitude: lng }}
            pinColor={colors.accent}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </MapView>
      {query.hasNextPage && (
        <View style={styles.loadButton}>
          <Button
            label="Show more garages"
            variant="secondary"
            isCompact
            onPress={() => query.fetchNextPage()}
          />
        </View>
      )}
      <View style={styles.card}>
        <GarageCard location={locations.find(({ id }) => id === selectedId) ?? firstLocation} />
      </View>
    </Column>
  );
}

/** Null in an Android build without a maps key, where mounting a map would crash the app. */
export const GarageMap =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey ? NativeGarageMap : null;

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.md },
  map: { flex: 1 },
  loadButton: { position: 'absolute', top: spacing.xl, alignSelf: 'center' },
  card: { paddingHorizontal: spacing.lg },
});
