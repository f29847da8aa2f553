import type { ReactElement, ReactNode } from 'react';
import type { PricedLine } from '@/api/schema.generated';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatLineCalculation } from './line-calculation';

export const TILE_BY_LINE_KIND: Record<PricedLine['kind'], { icon: string; color: string }> = {
  labour: { icon: 'wrench', color: colors.accent },
  part: { icon: 'gear', color: colors.cyan },
  discount: { icon: 'tag', color: colors.success },
};

interface PricedLineRowProps {
  line: PricedLine;
  currency: string;
  /** Follows the quantity and price, such as "approved". */
  detail?: string;
  /** Replaces the tile of the line's kind. */
  leading?: ReactNode;
  /** Replaces the line's total. */
  control?: ReactNode;
  onPress?: () => void;
}

export function PricedLineRow({
  line,
  currency,
  detail,
  ...rowProps
}: PricedLineRowProps): ReactElement {
  const calculation = line.kind !== 'discount' && formatLineCalculation(line, currency);
  return (
    <ListRow
      title={line.description}
      subtitle={joinDetails(calculation, !line.taxable && 'no tax', detail)}
      leading={<IconTile {...TILE_BY_LINE_KIND[line.kind]} />}
      trailing={
        !rowProps.control && <Text variant="label">{formatMoney(line.total, currency)}</Text>
      }
      {...rowProps}
    />
  );
}
