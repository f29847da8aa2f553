import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, SolidIcon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, maxFontScales, sizes, spacing } from '@/constants/theme';
import { useCurrentGarage, useIsAdmin } from '@/context/account-context';
import { usePreferences } from '@/hooks/use-preferences';
import { useCanSelectAllLocations, useSelectedLocation } from '@/hooks/use-selected-location';

const ALL_LOCATIONS_LABEL = 'All locations';

export function LocationSwitcher(): ReactElement {
  const navigation = useNavigation();
  const { locations, archivedLocations } = useCurrentGarage();
  const canSelectAll = useCanSelectAllLocations();
  const isAdmin = useIsAdmin();
  const selectedLocation = useSelectedLocation();
  const [, updatePreferences] = usePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = selectedLocation?.name ?? ALL_LOCATIONS_LABEL;

  const locationItems = locations.map((location): MenuItem => ({
    title: location.name,
    subtitle: location.address === location.name ? location.town : location.address,
    icon: 'location-dot',
    isSelected: location.id === selectedLocation?.id,
    onPress: () => updatePreferences({ selectedLocationId: location.id }),
  }));
  const allLocationsItem: MenuItem = {
    title: ALL_LOCATIONS_LABEL,
    subtitle: archivedLocations.length > 0 ? 'With the records of archived ones' : undefined,
    icon: 'layer-group',
    isSelected: !selectedLocation,
    onPress: () => updatePreferences({ selectedLocationId: null }),
  };
  const settingsItem: MenuItem = {
    title: 'Manage locations',
    subtitle: 'Change hours and bays, or add another',
    icon: 'gear',
    onPress: () => navigation.navigate('Locations'),
  };

  const content = (
    <>
      <SolidIcon name="location-dot" size={12} color={colors.accent} />
      <Text
        variant="captionStrong"
        color={colors.accent}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.header}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );

  if (!isAdmin && locations.length === 1) {
    return <Row gap="xs">{content}</Row>;
  }

  return (
    <>
      <Touchable
        aria-label={`Location: ${label}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.switcher}
      >
        {content}
        <Icon name="chevron-down" size={14} color={colors.accent} />
      </Touchable>
      {isSheetOpen && (
        <MenuSheet
          title="Choose a location"
          items={[...locationItems, canSelectAll && allLocationsItem, isAdmin && settingsItem]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target within the height of a caption.
  switcher: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    marginVertical: -13,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
