import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EstimateGroup } from '@/api/schema.generated';
import { CheckboxMark } from '@/components/ui/checkbox-mark';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';

interface GroupCheckboxProps {
  group: EstimateGroup;
  isChecked: boolean;
  onToggle: () => void;
}

/** A checkbox for an optional group, and a static check mark for a required one. */
export function GroupCheckbox({ group, isChecked, onToggle }: GroupCheckboxProps): ReactElement {
  if (!group.isOptional) {
    return (
      <View accessible role="img" aria-label="Required" style={styles.target}>
        <CheckboxMark isChecked isReadOnly />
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
      <CheckboxMark isChecked={isChecked} />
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
});
