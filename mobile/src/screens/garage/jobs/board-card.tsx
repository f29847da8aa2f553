import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { JobSummary } from '@/api/schema.generated';
import { useJobFlags } from '@/components/jobs/job-flags';
import { formatJobTime } from '@/components/jobs/job-messages';
import { isPastPromisedTime } from '@/components/jobs/job-rules';
import { JobThumbnail } from '@/components/jobs/job-thumbnail';
import { StageBadge } from '@/components/jobs/stage-indicators';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Plate } from '@/components/vehicles/plate';
import { colors, sizes, spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useLocationLabel } from '@/hooks/use-location-label';
import { formatElapsedTime } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { getFirstName, joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { CaptionLines } from '../appointments/caption-lines';
import { MechanicAvatar } from './mechanic-avatar';

interface BoardCardProps {
  job: JobSummary;
  isStageVisible: boolean;
  onAssign?: (job: JobSummary) => void;
}

export function BoardCard({ job, isStageVisible, onAssign }: BoardCardProps): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const flags = useJobFlags(job, now);
  const locationLabel = useLocationLabel(job.locationId);
  const isOverdue = isPastPromisedTime(job, now);
  const { vehicle, mechanicName } = job;
  const totalText = job.total > 0 && formatMoney(job.total, job.currency);
  const customerText = joinDetails(getFirstName(job.customerName), totalText);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('JobCard', { jobId: job.id })}
        style={styles.summary}
      >
        <Row gap="xs" justify="space-between" isWrapping>
          <JobThumbnail vehicle={vehicle} label={job.number} />
          <Plate plate={vehicle.plate} />
        </Row>
        <Column gap="none">
          <Text variant="control" numberOfLines={2}>
            {formatVehicleName(vehicle)}
          </Text>
          <CaptionLines lines={[job.complaint, customerText, locationLabel]} />
        </Column>
        <Row gap="xs" isWrapping>
          {isStageVisible && <StageBadge stage={job.stage} />}
          {isOverdue && <Badge label="Overdue" color={colors.danger} />}
          {flags.map((flag) => (
            <Badge key={flag.label} {...flag} />
          ))}
        </Row>
      </Touchable>
      <Row gap="none" justify="space-between" style={styles.footer}>
        {onAssign && (
          <Touchable
            aria-label={`${mechanicName ? 'Reassign' : 'Assign'} ${vehicle.plate}`}
            onPress={() => onAssign(job)}
            style={styles.assignButton}
          >
            {mechanicName ? (
              <MechanicAvatar name={mechanicName} />
            ) : (
              <Text variant="control" color={colors.accent}>
                Assign
              </Text>
            )}
          </Touchable>
        )}
        <Text variant="caption" color={isOverdue ? colors.danger : undefined} style={styles.time}>
          {formatJobTime(job, now) ?? formatElapsedTime(job.stageChangedAt, now)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, padding: 10, paddingBottom: 0, gap: 0 },
  summary: { gap: spacing.xs },
  footer: { minHeight: sizes.touchTarget },
  assignButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  time: { flexShrink: 1, fontSize: 12, textAlign: 'right' },
});
