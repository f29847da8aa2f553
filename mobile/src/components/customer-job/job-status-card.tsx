import type { ReactElement } from 'react';
import type { CustomerJob } from '@/api/schema.generated';
import { StageStepper, WaitingForPartsBadge } from '@/components/jobs/stage-indicators';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { joinDetails } from '@/lib/text';
import { formatPromise } from './format-promise';

export function JobStatusCard({
  job,
  isLive,
}: {
  job: CustomerJob;
  isLive: boolean;
}): ReactElement {
  const now = useCurrentTime();
  const isMechanicWorking = job.mechanicFirstName !== null && job.isOpen && job.stage !== 'ready';
  const workshopText = isMechanicWorking ? `${job.mechanicFirstName} is on it` : job.locationName;
  return (
    <Card>
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="label" aria-live="polite">
            {STAGE_APPEARANCE[job.stage].headline}
          </Text>
          <Text variant="caption">{joinDetails(workshopText, formatPromise(job, now))}</Text>
        </Column>
        {job.isOpen && isLive && <Badge label="Live" icon="circle" color={colors.success} />}
      </Row>
      {job.stage !== 'cancelled' && <StageStepper stage={job.stage} />}
      {job.isWaitingForParts && (
        <Row>
          <WaitingForPartsBadge />
        </Row>
      )}
    </Card>
  );
}
