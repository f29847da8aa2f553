import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CustomerJobSummary } from '@/api/schema.generated';
import { formatPromisedTime } from '@/components/customer-job/promised-time';
import { formatStep, StageBadge, StageProgressBar } from '@/components/jobs/stage-indicators';
import { UnreadMessagesBadge } from '@/components/messages/unread-messages-badge';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Plate } from '@/components/vehicles/plate';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatElapsedTime } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';

function StatusBadge({ job }: { job: CustomerJobSummary }): ReactElement {
  if (job.pendingEstimateTotal !== null) {
    return <Badge label="Needs your approval" color={colors.warning} />;
  }
  return job.stage === 'awaiting_approval' ? (
    <Badge label="Waiting for the garage" color={colors.warning} />
  ) : (
    <StageBadge stage={job.stage} />
  );
}

export function ActiveJobCard({ job }: { job: CustomerJobSummary }): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { pendingEstimateTotal } = job;

  function openJob(): void {
    navigation.navigate('OwnerJob', { jobId: job.id });
  }

  return (
    <Card onPress={pendingEstimateTotal === null ? openJob : undefined}>
      <Row justify="space-between" gap="sm" isWrapping>
        <Plate plate={job.vehicle.plate} />
        <StatusBadge job={job} />
      </Row>
      <Column gap="none">
        <Text variant="section">{formatVehicleName(job.vehicle)}</Text>
        <Text variant="caption">{joinDetails(job.garageName, formatPromisedTime(job, now))}</Text>
      </Column>
      <StageProgressBar stage={job.stage} />
      <Row justify="space-between" gap="xs" isWrapping>
        <Text variant="caption">
          {joinDetails(formatStep(job.stage), job.isWaitingForParts && 'waiting for parts')}
        </Text>
        <Text variant="caption">Updated {formatElapsedTime(job.stageChangedAt, now)}</Text>
      </Row>
      <UnreadMessagesBadge unreadCount={job.unreadMessageCount.customer} />
      {pendingEstimateTotal !== null && (
        <Button
          label={`Review estimate · ${formatMoney(pendingEstimateTotal, job.currency)}`}
          onPress={openJob}
        />
      )}
    </Card>
  );
}
