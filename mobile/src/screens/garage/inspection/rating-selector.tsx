import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { InspectionItem, InspectionRating } from '@/api/schema.generated';
import { SolidIcon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { RATING_APPEARANCE, RATINGS } from '@/constants/inspection-ratings';
import { colors, radii, sizes } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';

interface RatingSelectorProps {
  item: InspectionItem;
  onSelect: (rating: InspectionRating) => Promise<void>;
}

function RatingOption({
  item,
  rating,
  onSelect,
}: RatingSelectorProps & { rating: InspectionRating }): ReactElement {
  const { runAction } = useAsyncAction(() => onSelect(rating));
  const { label, icon, color } = RATING_APPEARANCE[rating];
  const isSelected = item.rating === rating;
  return (
    <Touchable
      role="radio"
      aria-label={`${item.name}: ${label}`}
      aria-checked={isSelected}
      isRepeatable
      onPress={runAction}
      style={[styles.option, isSelected && { backgroundColor: color }]}
    >
      <SolidIcon
        name={icon}
        size={15}
        color={isSelected ? colors.textOnAccent : colors.textMuted}
      />
    </Touchable>
  );
}

export function RatingSelector(props: RatingSelectorProps): ReactElement {
  return (
    <Row gap="xs" role="radiogroup" aria-label={props.item.name}>
      {RATINGS.map((rating) => (
        <RatingOption key={rating} rating={rating} {...props} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceElevated,
  },
});
