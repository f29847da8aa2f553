import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Job, LineGroup } from '@/api/schema.generated';
import { getExtraLabel } from '@/components/money/tax-rows';
import { AmountRow } from '@/components/money/totals-summary';
import { listGroupLines } from '@/components/money/work-rules';
import { AnimatedAmount } from '@/components/ui/animated-amount';
import { Badge } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useIncrementalItems } from '@/hooks/use-incremental-items';
import { localizeSpelling } from '@/lib/spelling';
import { GROUP_STATUS_APPEARANCE } from './estimate-messages';
import { LineItemRow } from './line-item-row';
import { isUnanswered } from './work-groups';

interface LineGroupCardProps {
  job: Job;
  group: LineGroup;
  onOpenMenu: (groupId: string) => void;
  onEditLine: (lineId: string) => void;
}

export function LineGroupCard({
  job,
  group,
  onOpenMenu,
  onEditLine,
}: LineGroupCardProps): ReactElement {
  const lines = useIncrementalItems(listGroupLines(job.lineItems, group.id));
  const increase = job.unapprovedWork.find(({ id, isIncrease }) => id === group.id && isIncrease);
  const isDeclined = group.status === 'declined';
  const textColor = isDeclined ? colors.textMuted : colors.text;
  const { label, color } = GROUP_STATUS_APPEARANCE[group.status];

  const header = (
    <Row gap="sm" align="flex-start" style={styles.header}>
      <Row gap="xs" justify="space-between" isFlexible isWrapping>
        <Row gap="xs" style={styles.shrinking}>
          <Text variant="label" color={textColor} style={styles.shrinking}>
            {group.title}
          </Text>
          {!job.invoice && <Icon name="chevron-down" size={16} color={colors.textMuted} />}
        </Row>
        <Row gap="xs">
          {group.isOptional && isUnanswered(group) && (
            <Badge label="Optional" color={colors.textMuted} />
          )}
          <Badge label={increase ? `Extra ${label.toLowerCase()}` : label} color={color} />
        </Row>
      </Row>
      <AnimatedAmount
        amount={group.subtotal}
        currency={job.currency}
        variant="section"
        color={textColor}
        style={styles.subtotal}
      />
    </Row>
  );
  return (
    <Card style={[styles.card, isDeclined && styles.declinedCard]}>
      {job.invoice ? (
        header
      ) : (
        <Touchable
          accessibilityHint="Opens the actions for this work"
          onPress={() => onOpenMenu(group.id)}
        >
          {header}
        </Touchable>
      )}
      <View style={styles.lines}>
        {lines.map((line) => (
          <LineItemRow key={line.id} job={job} line={line} group={group} onEdit={onEditLine} />
        ))}
      </View>
      {lines.length === 0 && (
        <Text variant="caption" style={styles.footer}>
          {job.invoice
            ? 'Nothing was added.'
            : localizeSpelling('Tap the title to add labour and parts.')}
        </Text>
      )}
      {increase && (
        <Column gap="sm" style={styles.footer}>
          <Divider />
          <AmountRow
            label={getExtraLabel(job.totals.isTaxInclusive)}
            amount={increase.additionalSubtotal}
            currency={job.currency}
          />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: spacing.sm, gap: 0 },
  declinedCard: { backgroundColor: colors.background },
  header: { minHeight: sizes.touchTarget, paddingTop: 14, paddingBottom: spacing.sm },
  shrinking: { flexShrink: 1 },
  subtotal: { fontSize: 16 },
  lines: { marginTop: -spacing.xs },
  footer: { paddingVertical: spacing.xs },
});
