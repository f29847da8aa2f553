import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Estimate, EstimateLine } from '@/api/schema.generated';
import { Icon, SolidIcon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { PricedLineRow } from './priced-line-row';
import type { LineSelectionState } from './use-line-selection';

interface EstimateLineRowProps {
  estimate: Estimate;
  line: EstimateLine;
  currency: string;
  detail?: string;
  /** Makes an optional line a checkbox. */
  selection?: LineSelectionState;
}

export function EstimateLineRow({
  estimate,
  selection,
  ...rowProps
}: EstimateLineRowProps): ReactElement {
  const { line, currency, detail } = rowProps;
  const declinedRowProps = {
    ...rowProps,
    trailing: (
      <Text variant="label" color={colors.textMuted} style={styles.declinedAmount}>
        {formatMoney(line.total, currency)}
      </Text>
    ),
  };
  if (selection && line.isOptional) {
    const isChecked = !selection.declinedLineIds.includes(line.id);
    const icon = isChecked ? (
      <SolidIcon name="circle-check" size={26} color={colors.accent} />
    ) : (
      <Icon name="circle" size={28} color={colors.textMuted} />
    );
    return (
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => selection.toggleLine(line.id)}
      >
        <PricedLineRow
          {...(isChecked ? rowProps : declinedRowProps)}
          detail={joinDetails(detail, 'optional')}
          leading={<View style={styles.checkbox}>{icon}</View>}
        />
      </Touchable>
    );
  }
  const approval = selection?.preview ?? estimate.partialApproval;
  return approval?.declinedLineIds.includes(line.id) ? (
    <PricedLineRow
      {...declinedRowProps}
      detail={line.kind === 'discount' ? 'no longer applies' : 'declined'}
      leading={<IconTile icon="xmark" color={colors.textMuted} />}
    />
  ) : (
    <PricedLineRow {...rowProps} />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  declinedAmount: { textDecorationLine: 'line-through' },
});
