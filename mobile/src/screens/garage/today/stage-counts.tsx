import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { JobCounts } from '@/api/schema.generated';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PROGRESS_STAGES, STAGE_APPEARANCE } from '@/constants/stages';
import { colors, radii, spacing } from '@/constants/theme';
import { formatCount } from '@/lib/text';
import { getStageJobCount } from '../jobs/job-filters';

const OPEN_STAGES = PROGRESS_STAGES.filter((stage) => stage !== 'delivered');

export function StageCounts({ counts }: { counts: JobCounts }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="sm" align="stretch" isWrapping>
      {OPEN_STAGES.map((stage) => {
        const { label, color } = STAGE_APPEARANCE[stage];
        const jobCount = getStageJobCount(counts, stage);
        return (
          <Touchable
            key={stage}
            aria-label={`${label}: ${formatCount(jobCount, 'job')}`}
            onPress={() =>
              navigation.navigate('GarageTabs', { screen: 'Jobs', params: { filter: stage } })
            }
            style={styles.tile}
          >
            <Text variant="title" color={jobCount > 0 ? color : colors.textMuted}>
              {jobCount.toLocaleString()}
            </Text>
            <Text variant="caption">{stage === 'awaiting_approval' ? 'Approval' : label}</Text>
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
