import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Job, UnapprovedWork } from '@/api/schema.generated';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, getTint, radii, sizes, spacing } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { getFirstName } from '@/lib/text';

const DECISION_OPTIONS = [
  { value: 'omit', label: 'Leave it off', color: colors.text, tint: colors.surfaceElevated },
  { value: 'approve', label: 'Approved now', color: colors.accent, tint: getTint(colors.accent) },
] as const;

export type WorkDecision = (typeof DECISION_OPTIONS)[number]['value'];

interface WorkDecisionCardProps {
  job: Job;
  work: UnapprovedWork;
  decision?: WorkDecision;
  onChange: (decision: WorkDecision) => void;
}

function formatDecision({ job, work, decision }: WorkDecisionCardProps): string {
  if (decision === 'approve') {
    return 'Goes on the invoice';
  }
  if (decision === 'omit') {
    return work.isIncrease ? 'This extra is not billed' : 'Kept as declined work';
  }
  const verb = work.status === 'sent' ? 'answered' : 'approved';
  const subject = work.isIncrease ? 'this extra' : 'this';
  return `${getFirstName(job.customerName)} has not ${verb} ${subject}`;
}

export function WorkDecisionCard(props: WorkDecisionCardProps): ReactElement {
  const { job, work, decision, onChange } = props;
  return (
    <Card style={!decision && styles.undecidedCard}>
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="label">{work.title}</Text>
          <Text variant="caption" color={decision ? colors.textMuted : colors.warning}>
            {formatDecision(props)}
          </Text>
        </Column>
        <Text variant="label">{formatMoney(work.additionalSubtotal, job.currency)}</Text>
      </Row>
      <Row gap="sm" align="stretch" role="radiogroup" aria-label={work.title}>
        {DECISION_OPTIONS.map(({ value, label, color, tint }) => {
          const isSelected = value === decision;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={`${label}: ${work.title}`}
              aria-checked={isSelected}
              onPress={() => onChange(value)}
              style={[styles.option, { backgroundColor: isSelected ? color : tint }]}
            >
              <Text
                variant="label"
                color={isSelected ? colors.textOnAccent : color}
                isCentered
                style={styles.optionLabel}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  undecidedCard: { borderColor: colors.warningBorder, backgroundColor: colors.warningSurface },
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: getTint(colors.textMuted),
  },
  optionLabel: { fontSize: 14 },
});
