import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeductLineStock, useReturnLineStock } from '@/api/line-items';
import type { Job, LineGroup, LineItem } from '@/api/schema.generated';
import { useStockConfirmation } from '@/components/inventory/use-stock-confirmation';
import { AmountText } from '@/components/money/amount-text';
import { formatLineTitle } from '@/components/money/line-calculation';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { EditLineSheet } from './line-sheets';
import { formatLineChange, formatStaffLineDetail } from './line-wording';

interface LineItemRowProps {
  job: Job;
  line: LineItem;
  /** The group whose title is displayed above the row. */
  group?: LineGroup;
}

function StockButton({ line }: { line: LineItem }): ReactElement {
  const deductLineStock = useStockConfirmation(useDeductLineStock(line.id));
  const returnLineStock = useReturnLineStock(line.id);
  const label = line.isUsed ? 'Return' : 'Use';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${line.description}`}
      variant="link"
      isCompact
      onPress={() => (line.isUsed ? returnLineStock() : deductLineStock({}))}
    />
  );
}

/** A quoted stock part has "Use" beside its amount, and a used, declined one has "Return". */
export function LineItemRow({ job, line, group }: LineItemRowProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const isDeclined = line.status === 'declined' || group?.status === 'declined';
  const hasStockButton = line.partId !== null && (isDeclined ? line.isUsed : !line.isUsed);
  const color = isDeclined ? colors.textMuted : colors.text;
  const detail = formatStaffLineDetail(line, job.currency);
  const change = formatLineChange(job, line);

  const amount = <AmountText amount={line.total} currency={job.currency} isExcluded={isDeclined} />;
  const content = (
    <>
      <Column gap="none" isFlexible>
        <Text color={color}>{formatLineTitle(line, group?.title)}</Text>
        {detail !== '' && <Text variant="caption">{detail}</Text>}
        {change !== null && (
          <Text variant="caption" color={colors.warning}>
            {change}
          </Text>
        )}
      </Column>
      {!hasStockButton && amount}
    </>
  );
  return (
    <Row>
      {job.invoice ? (
        <View style={styles.content}>{content}</View>
      ) : (
        <Touchable onPress={() => setIsEditing(true)} style={styles.content}>
          {content}
        </Touchable>
      )}
      {hasStockButton && (
        <>
          <StockButton line={line} />
          {amount}
        </>
      )}
      {isEditing && <EditLineSheet job={job} line={line} onClose={() => setIsEditing(false)} />}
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
});
