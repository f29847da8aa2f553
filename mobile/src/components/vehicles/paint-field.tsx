import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PaintColor } from '@/api/schema.generated';
import { FieldFrame } from '@/components/form/field-frame';
import { Touchable } from '@/components/ui/touchable';
import { colors, paintColors, radii, sizes } from '@/constants/theme';
import { localizeSpelling } from '@/lib/spelling';
import { getOptionLabel, PAINT_OPTIONS } from './appearance-options';

interface PaintFieldProps {
  value: PaintColor | null;
  /** Receives null when the selected swatch is pressed. */
  onChange: (value: PaintColor | null) => void;
}

export function PaintField({ value, onChange }: PaintFieldProps): ReactElement {
  return (
    <FieldFrame
      label={
        value
          ? `${localizeSpelling('Colour')}: ${getOptionLabel(PAINT_OPTIONS, value)}`
          : localizeSpelling('Colour (optional)')
      }
    >
      <View role="radiogroup" aria-label={localizeSpelling('Colour')} style={styles.group}>
        {PAINT_OPTIONS.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : option.value)}
              style={styles.touchTarget}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <View style={[styles.swatch, { backgroundColor: paintColors[option.value] }]} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  touchTarget: { width: '20%', height: sizes.touchTarget },
  ring: { flex: 1, padding: 4, borderRadius: radii.round },
  selectedRing: { padding: 2, borderWidth: 2, borderColor: colors.accent },
  swatch: { flex: 1, borderRadius: radii.round, borderWidth: 1, borderColor: colors.switchTrack },
});
