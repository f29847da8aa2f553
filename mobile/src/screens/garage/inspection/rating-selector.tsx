import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { InspectionItem, InspectionRating } from '@/api/schema.generated';
import { SolidIcon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RATING_APPEARANCE, RATINGS } from '@/constants/inspection-ratings';
import { colors, getTint, radii, sizes, spacing } from '@/constants/theme';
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
      style={[styles.option, isSelected && { borderColor: color, backgroundColor: getTint(color) }]}
    >
      <SolidIcon name={icon} size={12} color={isSelected ? color : colors.textMuted} />
      <Text variant="captionStrong" color={isSelected ? color : colors.text}>
        {label}
      </Text>
    </Touchable>
  );
}

export function RatingSelector(props: RatingSelectorProps): ReactElement {
  return (
    <Row gap="sm" role="radiogroup" aria-label={props.item.name} isWrapping>
      {RATINGS.map((rating) => (
        <RatingOption key={rating} rating={rating} {...props} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.surfaceElevated,
    backgroundColor: colors.surfaceElevated,
  },
});
