import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { SolidIcon } from './icon';

interface CheckboxMarkProps {
  isChecked: boolean;
  /** Draws a round, muted mark. */
  isReadOnly?: boolean;
}

/** The drawing of a checkbox. Its parent has the role and handles the press. */
export function CheckboxMark({ isChecked, isReadOnly }: CheckboxMarkProps): ReactElement {
  return (
    <View
      style={[
        styles.box,
        isChecked ? styles.checked : styles.unchecked,
        isReadOnly && styles.readOnly,
      ]}
    >
      {isChecked && <SolidIcon name="check" size={12} color={colors.textOnAccent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
  checked: { backgroundColor: colors.accent },
  unchecked: { borderWidth: 2, borderColor: colors.textMuted },
  readOnly: { borderRadius: radii.round, backgroundColor: colors.textMuted },
});
