import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CustomerJobSummary } from '@/api/schema.generated';
import { JobStatusBadge } from '@/components/customer-job/job-status-badge';
import { formatPromisedTime } from '@/components/customer-job/job-messages';
import { formatStep, StageProgressBar } from '@/components/jobs/stage-indicators';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Plate } from '@/components/vehicles/plate';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatElapsedTime } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { OpenItemBadges } from './open-item-badges';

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
        <JobStatusBadge job={job} />
      </Row>
      <Column gap="none">
        <Text variant="headline" numberOfLines={2}>
          {formatVehicleName(job.vehicle)}
        </Text>
        <Text variant="caption">{joinDetails(job.garageName, formatPromisedTime(job, now))}</Text>
      </Column>
      <StageProgressBar stage={job.stage} />
      <Row justify="space-between" gap="xs" isWrapping>
        <Text variant="caption">
          {joinDetails(formatStep(job.stage), job.isWaitingForParts && 'waiting for parts')}
        </Text>
        <Text variant="caption">Updated {formatElapsedTime(job.stageChangedAt, now)}</Text>
      </Row>
      <OpenItemBadges job={job} />
      {pendingEstimateTotal !== null && (
        <Button
          label={`Review estimate · ${formatMoney(pendingEstimateTotal, job.currency)}`}
          onPress={openJob}
        />
      )}
    </Card>
  );
}
