import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';

export function Plate({ plate }: { plate: string }): ReactElement {
  return (
    <View style={styles.plate}>
      <Text variant="plate" color={colors.background} numberOfLines={1}>
        {plate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    maxWidth: 130,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
    backgroundColor: colors.text,
  },
});
