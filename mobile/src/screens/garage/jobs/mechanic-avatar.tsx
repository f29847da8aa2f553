import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { getInitialsColor } from '@/components/ui/tiles';
import { colors, getTint, radii } from '@/constants/theme';
import { getInitials } from '@/lib/text';

/** Shows a question mark when `name` is undefined. */
export function MechanicAvatar({ name }: { name: string | undefined }): ReactElement {
  const color = name ? getInitialsColor(name) : colors.warning;
  return (
    <View
      role="img"
      aria-label={name ?? 'No mechanic'}
      style={[styles.avatar, { backgroundColor: getTint(color) }]}
    >
      <Text variant="badge" color={color} maxFontSizeMultiplier={1}>
        {name ? getInitials(name) : '?'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 28,
    height: 28,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
