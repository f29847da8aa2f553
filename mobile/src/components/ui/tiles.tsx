import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SolidIconName } from '@/constants/icon-names';
import { colors, getTint, maxFontScales, radii, sizes } from '@/constants/theme';
import { getInitials } from '@/lib/text';
import { SolidIcon } from './icon';
import { Text } from './text';

const INITIALS_COLORS = [colors.accent, colors.cyan, colors.violet, colors.blue, colors.success];

/** Neutral by default. `color` indicates a status. */
export function IconTile({
  icon,
  color = colors.textMuted,
}: {
  icon: SolidIconName;
  color?: string;
}): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: getTint(color) }]}>
      <SolidIcon name={icon} color={color} />
    </View>
  );
}

export function getInitialsColor(name: string): string {
  return (
    INITIALS_COLORS[(name.charCodeAt(0) + name.length) % INITIALS_COLORS.length] ?? colors.accent
  );
}

/** The initials of `name`, in a colour that is stable for that name. */
export function InitialsTile({ name }: { name: string }): ReactElement {
  const color = getInitialsColor(name);
  return (
    <View style={[styles.tile, { backgroundColor: getTint(color) }]} aria-hidden>
      <Text variant="label" color={color} maxFontSizeMultiplier={maxFontScales.tile}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
