import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EstimateGroup, EstimateLine, Finding } from '@/api/schema.generated';
import { FindingEvidence } from '@/components/inspections/finding-evidence';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useIncrementalItems } from '@/hooks/use-incremental-items';
import { AmountText } from './amount-text';
import { GroupCheckbox } from './group-checkbox';
import { getExtraLabel } from './tax-rows';
import { AmountRow } from './totals-summary';
import { WorkLineRow } from './work-line-row';
import { formatGroupContent, isExtraWork, listGroupLines } from './work-rules';

interface WorkGroupCardProps {
  group: EstimateGroup;
  /** The lines of all groups. */
  workLines: EstimateLine[];
  currency: string;
  isTaxInclusive: boolean;
  /** The job's findings. The card shows those of its lines. */
  findings: Finding[];
  /** Absent unless the group has a declined line, so that only a toggled card renders again. */
  declinedLineIds?: string[];
  isInitiallyExpanded: boolean;
  /** Absent for work that awaits no answer. */
  onToggle?: (groupId: string) => void;
}

/** A group that adds to approved work shows the extra amount in place of its subtotal. */
export function WorkGroupCard({
  group,
  workLines,
  currency,
  isTaxInclusive,
  findings,
  declinedLineIds,
  isInitiallyExpanded,
  onToggle,
}: WorkGroupCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const lines = listGroupLines(workLines, group.id);
  const mountedLines = useIncrementalItems(isExpanded ? lines : []);
  const isExcluded = declinedLineIds !== undefined;
  const isExtra = isExtraWork(lines);
  const declinedLabel = isExtra ? 'Extra declined' : 'Declined';
  const amountProps = {
    amount: isExtra ? group.additionalSubtotal : group.subtotal,
    currency,
    isExcluded,
  };
  return (
    <Card style={styles.card}>
      <Row gap="none" align="stretch">
        {onToggle && (
          <GroupCheckbox
            group={group}
            isChecked={!isExcluded}
            onToggle={() => onToggle(group.id)}
          />
        )}
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.header}
        >
          <Column gap="none" isFlexible>
            <Text variant="label">{group.title}</Text>
            <Text variant="caption">
              {isExcluded && !onToggle
                ? declinedLabel
                : formatGroupContent(lines, group.isOptional)}
            </Text>
          </Column>
          <AmountText
            {...amountProps}
            variant="label"
            prefix={isExtra && group.additionalSubtotal > 0 ? '+' : ''}
          />
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textMuted} />
        </Touchable>
      </Row>
      {findings
        .filter(({ lineItemId }) => lines.some((line) => line.id === lineItemId))
        .map((finding) => (
          <FindingEvidence key={finding.name} finding={finding} />
        ))}
      {isExpanded && (
        <View>
          {mountedLines.map((line) => (
            <WorkLineRow
              key={line.id}
              line={line}
              currency={currency}
              groupTitle={group.title}
              detail={isExtra && line.isPreviouslyApproved ? 'already approved' : undefined}
              isExcluded={isExcluded && declinedLineIds.includes(line.id)}
            />
          ))}
          {isExtra && (
            <View style={styles.extra}>
              <AmountRow
                {...amountProps}
                label={getExtraLabel(isTaxInclusive)}
                amountVariant="label"
              />
            </View>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, gap: 0 },
  header: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  extra: {
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
