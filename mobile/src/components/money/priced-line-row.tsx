import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { SolidIconName } from '@/constants/icon-names';
import { colors, sizes, spacing } from '@/constants/theme';
import { joinDetails } from '@/lib/text';
import { AmountText } from './amount-text';
import { formatLineDetail, formatLineTitle, type PricedLine } from './line-calculation';

export const TILE_BY_LINE_KIND: Record<PricedLine['kind'], { icon: SolidIconName; color: string }> =
  {
    labour: { icon: 'wrench', color: colors.accent },
    part: { icon: 'gear', color: colors.cyan },
    fee: { icon: 'receipt', color: colors.blue },
    sublet: { icon: 'truck', color: colors.violet },
    discount: { icon: 'tag', color: colors.success },
  };

interface PricedLineRowProps {
  line: PricedLine;
  currency: string;
  /** Follows the quantity and price, such as "6 in stock". */
  detail?: string;
  /** A highlighted caption below the detail. */
  warning?: string | null;
  /** A labour line that repeats it is titled "Labour". */
  groupTitle?: string;
  /** Mutes the title and strikes the line's total through. */
  isExcluded?: boolean;
  leading?: ReactNode;
  /** Matches the spacing and title of a `ListRow`. The default for a line with `leading`. */
  isListRow?: boolean;
  /** Precedes the line's total. Both are then outside the press area. */
  control?: ReactElement;
  onPress?: () => void;
}

export function PricedLineRow({
  line,
  currency,
  detail,
  warning = null,
  groupTitle,
  isExcluded,
  leading,
  isListRow = leading !== undefined,
  control,
  onPress,
}: PricedLineRowProps): ReactElement {
  const subtitle = joinDetails(formatLineDetail(line, currency), detail);
  const Container = onPress ? Touchable : View;
  const amount = <AmountText amount={line.total} currency={currency} isExcluded={isExcluded} />;
  return (
    <Row>
      <Container onPress={onPress} style={[styles.content, isListRow && styles.listRow]}>
        {leading}
        <Column gap="none" isFlexible>
          <Text
            variant={isListRow ? 'label' : 'body'}
            color={isExcluded ? colors.textMuted : colors.text}
            numberOfLines={isListRow && onPress ? 2 : undefined}
          >
            {formatLineTitle(line, groupTitle)}
          </Text>
          {subtitle !== '' && <Text variant="caption">{subtitle}</Text>}
          {warning !== null && (
            <Text variant="caption" color={colors.warning}>
              {warning}
            </Text>
          )}
        </Column>
        {!control && amount}
      </Container>
      {control}
      {control && amount}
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
