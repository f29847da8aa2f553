import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PricedLine } from '@/api/schema.generated';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { joinDetails } from '@/lib/text';
import { AmountText } from './amount-text';
import { formatLineCalculation } from './line-calculation';

export const TILE_BY_LINE_KIND: Record<PricedLine['kind'], { icon: string; color: string }> = {
  labour: { icon: 'wrench', color: colors.accent },
  part: { icon: 'gear', color: colors.cyan },
  discount: { icon: 'tag', color: colors.success },
};

interface PricedLineRowProps {
  line: PricedLine;
  currency: string;
  /** Follows the quantity and price, such as "6 in stock". */
  detail?: string;
  /** A labour line that repeats it is titled "Labour". */
  groupTitle?: string;
  /** Strikes the line's total through. */
  isExcluded?: boolean;
  /** A tile, for a line among `ListRow`s. */
  leading?: ReactNode;
  /** Follows the line's total, outside the press area. */
  control?: ReactNode;
  onPress?: () => void;
}

export function PricedLineRow({
  line,
  currency,
  detail,
  groupTitle,
  isExcluded,
  leading,
  control,
  onPress,
}: PricedLineRowProps): ReactElement {
  const calculation = line.kind !== 'discount' && formatLineCalculation(line, currency);
  const subtitle = joinDetails(calculation, !line.taxable && 'no tax', detail);
  const isTitleRepeated = line.kind === 'labour' && line.description === groupTitle;
  const hasTile = leading !== undefined;
  const Container = onPress ? Touchable : View;
  return (
    <Row>
      <Container onPress={onPress} style={[styles.content, hasTile && styles.listRow]}>
        {leading}
        <Column gap="none" isFlexible>
          <Text variant={hasTile ? 'label' : 'body'} numberOfLines={onPress ? 2 : undefined}>
            {isTitleRepeated ? 'Labour' : line.description}
          </Text>
          {subtitle !== '' && <Text variant="caption">{subtitle}</Text>}
        </Column>
        <AmountText amount={line.total} currency={currency} isExcluded={isExcluded} />
      </Container>
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  listRow: { paddingVertical: spacing.md },
});
