import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CustomerJobSummary } from '@/api/schema.generated';
import { formatPromise } from '@/components/customer-job/format-promise';
import { formatStep, StageBadge, StageProgressBar } from '@/components/jobs/stage-indicators';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Plate } from '@/components/vehicles/plate';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatElapsedTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';

export function ActiveJobCard({ job }: { job: CustomerJobSummary }): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  return (
    <Card onPress={() => navigation.navigate('OwnerJob', { jobId: job.id })}>
      <Row justify="space-between" gap="sm" isWrapping>
        <Plate plate={job.vehicle.plate} />
        <StageBadge stage={job.stage} />
      </Row>
      <Column gap="none">
        <Text variant="section">{formatVehicleName(job.vehicle)}</Text>
        <Text variant="caption">{joinDetails(job.garageName, formatPromise(job, now))}</Text>
      </Column>
      <StageProgressBar stage={job.stage} />
      <Row justify="space-between" gap="xs" isWrapping>
        <Text variant="caption">
          {joinDetails(formatStep(job.stage), job.isWaitingForParts && 'waiting for parts')}
        </Text>
        <Text variant="caption">Updated {formatElapsedTime(job.stageChangedAt, now)}</Text>
      </Row>
    </Card>
  );
}
