import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { ListRow } from './list-row';
import { Touchable } from './touchable';

interface RadioRowProps {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        {...rowProps}
        leading={<View style={[styles.indicator, isSelected && styles.selectedIndicator]} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  selectedIndicator: { borderWidth: 7, borderColor: colors.accent },
});
