import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { JobSummary } from '@/api/schema.generated';
import { RunningTimerLabel } from '@/components/time/running-timer-label';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { preventWrapping } from '@/lib/text';
import { formatModelAndPlate } from '@/lib/vehicles';
import { useJobFlags } from './job-flags';
import { formatJobTime } from './job-messages';
import { isPastPromisedTime } from './job-rules';
import { JobThumbnail } from './job-thumbnail';
import { StageBadge } from './stage-indicators';

interface JobRowProps {
  job: JobSummary;
  /** Defaults to the complaint. On an open job, a flag of `useJobFlags` replaces it. */
  description?: string;
  /** Defaults to the stage, unless the row has a `control`. */
  trailing?: ReactNode;
  control?: ReactNode;
}

export function JobRow({
  job,
  description = job.complaint,
  trailing,
  control,
}: JobRowProps): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const isNarrow = useIsNarrowWindow();
  const isLocationVisible = useSelectedLocation()?.id !== job.locationId;
  const [flag] = useJobFlags(job, now);
  const timeText = formatJobTime(job, now);
  const stageBadge = !control && trailing === undefined && <StageBadge stage={job.stage} />;
  const timeColor = isPastPromisedTime(job, now) ? colors.danger : undefined;
  const isTimeInline = !stageBadge && !isNarrow;
  const time = timeText !== null && (
    <Text variant="caption" color={timeColor} style={styles.time}>
      {isTimeInline && <Text variant="caption">{' · '}</Text>}
      {preventWrapping(timeText)}
    </Text>
  );

  const subtitle = (
    <>
      <Row gap="none" align="flex-start">
        <RunningTimerLabel job={job} now={now} />
        {flag ? (
          // The time wraps to a second line instead of truncating the flag.
          <Text variant="caption" numberOfLines={isTimeInline ? 2 : 1} style={styles.description}>
            <Text variant="caption" color={flag.color}>
              {flag.label}
            </Text>
            {!job.isOpen && ` · ${description}`}
            {isTimeInline && time}
          </Text>
        ) : (
          <>
            <Text variant="caption" numberOfLines={1} style={styles.description}>
              {description}
            </Text>
            {isTimeInline && time}
          </>
        )}
      </Row>
      {isLocationVisible && (
        <Text variant="caption" numberOfLines={1}>
          {job.locationName}
        </Text>
      )}
      {isNarrow && (
        <Row gap="xs" isWrapping>
          {stageBadge}
          {time}
        </Row>
      )}
    </>
  );
  const stageColumn = stageBadge && !isNarrow && (
    <Column gap="none" align="flex-end">
      {stageBadge}
      {time}
    </Column>
  );
  return (
    <ListRow
      title={formatModelAndPlate(job.vehicle)}
      subtitle={subtitle}
      leading={<JobThumbnail vehicle={job.vehicle} label={job.number} />}
      trailing={trailing ?? stageColumn}
      control={control}
      onPress={() => navigation.navigate('JobCard', { jobId: job.id })}
    />
  );
}

const styles = StyleSheet.create({
  description: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
