import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { OrderSuggestion } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { CheckboxMark } from '@/components/ui/checkbox-mark';
import { SolidIcon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, spacing } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { formatMoney, formatQuantity } from '@/lib/money';
import { TransferStockSheet } from '../inventory/transfer-stock-sheet';
import { formatOrderPurpose, formatOrderTitle } from './order-messages';

function TransferOffer({ item }: { item: OrderSuggestion }): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const source = item.transferSource;
  if (!source) {
    return null;
  }
  return (
    <Row style={styles.offer}>
      <SolidIcon name="right-left" size={16} color={colors.cyan} />
      <Text
        variant="caption"
        isFlexible
      >{`${source.locationName} has ${formatQuantity(source.qty)} in stock`}</Text>
      <Button
        label="Transfer"
        accessibilityLabel={`Transfer ${item.description}`}
        variant="secondary"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TransferStockSheet
          part={source}
          defaultLocationId={item.locationId}
          defaultQty={Math.min(item.qty, source.qty)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

interface SuggestionRowProps {
  item: OrderSuggestion;
  isSelected: boolean;
  onToggle: () => void;
  /** Replaces the cost with a button. */
  onChooseSupplier?: () => void;
}

export function SuggestionRow({
  item,
  isSelected,
  onToggle,
  onChooseSupplier,
}: SuggestionRowProps): ReactElement {
  const { currency } = useCurrentGarage();
  const { jobId, stockQty, cost } = item;
  const stockText =
    stockQty !== null && stockQty > 0
      ? `Low stock · ${formatQuantity(stockQty)} left`
      : 'Out of stock';
  return (
    <>
      <Row>
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          onPress={onToggle}
          style={styles.content}
        >
          <CheckboxMark isChecked={isSelected} />
          <Column gap="none" isFlexible>
            <Text variant="label">{formatOrderTitle(item)}</Text>
            <Text variant="caption" color={jobId ? undefined : colors.warning}>
              {jobId ? formatOrderPurpose(item) : stockText}
            </Text>
          </Column>
          {!onChooseSupplier && cost !== null && (
            <Text variant="label">{formatMoney(cost, currency)}</Text>
          )}
        </Touchable>
        {onChooseSupplier && (
          <Button
            label="Supplier"
            accessibilityLabel={`Supplier for ${item.description}`}
            variant="tinted"
            isCompact
            onPress={onChooseSupplier}
          />
        )}
      </Row>
      <TransferOffer item={item} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  offer: { gap: spacing.lg, paddingLeft: spacing.xs, paddingBottom: spacing.sm },
});
