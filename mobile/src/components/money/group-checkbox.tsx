import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EstimateGroup } from '@/api/schema.generated';
import { SolidIcon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

interface GroupCheckboxProps {
  group: EstimateGroup;
  isChecked: boolean;
  onToggle: () => void;
}

/** A checkbox for an optional group, and a static check mark for a required one. */
export function GroupCheckbox({ group, isChecked, onToggle }: GroupCheckboxProps): ReactElement {
  const checkMark = <SolidIcon name="check" size={12} color={colors.textOnAccent} />;
  if (!group.isOptional) {
    return (
      <View accessible role="img" aria-label="Required" style={styles.target}>
        <View style={[styles.box, styles.required]}>{checkMark}</View>
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={group.title}
      aria-checked={isChecked}
      onPress={onToggle}
      style={styles.target}
    >
      <View style={[styles.box, isChecked ? styles.checked : styles.unchecked]}>
        {isChecked && checkMark}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The margin extends the touch target over the card's padding.
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginLeft: -spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
  required: { borderRadius: radii.round, backgroundColor: colors.textMuted },
  checked: { backgroundColor: colors.accent },
  unchecked: { borderWidth: 2, borderColor: colors.textMuted },
});
