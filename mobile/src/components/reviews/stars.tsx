import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, SolidIcon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes } from '@/constants/theme';
import { formatCount } from '@/lib/text';

const STAR_VALUES = [1, 2, 3, 4, 5];

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return isFilled ? (
    <SolidIcon name="star" size={size} color={colors.warning} />
  ) : (
    <Icon name="star" size={size} color={colors.textMuted} />
  );
}

export function Stars({ value }: { value: number }): ReactElement {
  return (
    <Row gap="xs" accessible role="img" aria-label={`${value} out of 5 stars`}>
      {STAR_VALUES.map((starValue) => (
        <Star key={starValue} isFilled={starValue <= value} size={12} />
      ))}
    </Row>
  );
}

export function StarInput({
  value,
  onChange,
}: {
  value: number;
  onChange: (value: number) => void;
}): ReactElement {
  return (
    <Row gap="sm" justify="center" role="radiogroup" aria-label="Rating">
      {STAR_VALUES.map((starValue) => (
        <Touchable
          key={starValue}
          role="radio"
          aria-label={formatCount(starValue, 'star')}
          aria-checked={starValue === value}
          onPress={() => onChange(starValue)}
          style={styles.touchTarget}
        >
          <Star isFilled={starValue <= value} size={28} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
