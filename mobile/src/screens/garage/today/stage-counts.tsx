import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { JobSummary, Stage } from '@/api/schema.generated';
import { getShortStageLabel } from '@/components/jobs/job-messages';
import { Card, ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { OPEN_STAGES, STAGE_APPEARANCE } from '@/constants/stages';
import { colors, spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { formatNumber } from '@/lib/intl-formats';
import { formatCount } from '@/lib/text';

const COMPACT_LABELS: Partial<Record<Stage, string>> = {
  inspection: 'Inspect',
  in_progress: 'Working',
  quality_check: 'Check',
};

export function StageCounts({ jobs }: { jobs: JobSummary[] }): ReactElement {
  const navigation = useNavigation();
  const flexBasis = useIsNarrowWindow() ? '33%' : '16%';

  if (jobs.length === 0) {
    return (
      <ListCard>
        <ListRow
          title="The workshop is empty"
          subtitle="Open a job card when a vehicle comes in."
          leading={<VehicleDrawing width={60} />}
          onPress={() => navigation.navigate('NewJob')}
        />
      </ListCard>
    );
  }
  return (
    <Card style={styles.card}>
      {OPEN_STAGES.map((stage) => {
        const { label, color } = STAGE_APPEARANCE[stage];
        const jobCount = jobs.filter((job) => job.stage === stage).length;
        return (
          <Touchable
            key={stage}
            aria-label={`${label}: ${formatCount(jobCount, 'job')}`}
            onPress={() =>
              navigation.navigate('GarageTabs', { screen: 'Jobs', params: { filter: stage } })
            }
            style={[styles.count, { flexBasis }]}
          >
            <Text variant="title" color={jobCount > 0 ? color : colors.textMuted}>
              {formatNumber(jobCount)}
            </Text>
            <Text variant="caption" numberOfLines={1} style={styles.label}>
              {COMPACT_LABELS[stage] ?? getShortStageLabel(stage)}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 2 },
  count: { flexGrow: 1, alignItems: 'center', paddingVertical: spacing.sm },
  label: { fontSize: 12 },
});
