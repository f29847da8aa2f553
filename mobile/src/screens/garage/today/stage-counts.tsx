import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { JobCounts, Stage } from '@/api/schema.generated';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PROGRESS_STAGES, STAGE_APPEARANCE } from '@/constants/stages';
import { colors, radii, spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { formatCount } from '@/lib/text';
import { getStageJobCount } from '../jobs/job-filters';

const OPEN_STAGES = PROGRESS_STAGES.filter((stage) => stage !== 'delivered');

/** Shows dashes while `counts` is loading, so that the content below does not move. */
export function StageCounts({ counts }: { counts: JobCounts | undefined }): ReactElement {
  const navigation = useNavigation();
  const shortLabels: Partial<Record<Stage, string>> = {
    awaiting_approval: 'Approval',
    quality_check: useIsNarrowWindow() ? 'Quality' : undefined,
  };

  return (
    <Row gap="sm" align="stretch" isWrapping>
      {OPEN_STAGES.map((stage) => {
        const { label, color } = STAGE_APPEARANCE[stage];
        const jobCount = counts && getStageJobCount(counts, stage);
        return (
          <Touchable
            key={stage}
            aria-label={
              jobCount === undefined ? label : `${label}: ${formatCount(jobCount, 'job')}`
            }
            onPress={() =>
              navigation.navigate('GarageTabs', { screen: 'Jobs', params: { filter: stage } })
            }
            style={styles.tile}
          >
            <Text variant="title" color={jobCount ? color : colors.textMuted}>
              {jobCount?.toLocaleString() ?? '–'}
            </Text>
            <Text variant="caption">{shortLabels[stage] ?? label}</Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
