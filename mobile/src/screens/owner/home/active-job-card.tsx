import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CustomerJobSummary } from '@/api/schema.generated';
import {
  formatApprovalHeadline,
  formatPickupTime,
  formatPromisedTime,
} from '@/components/customer-job/job-messages';
import { StageCard } from '@/components/customer-job/stage-card';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Plate } from '@/components/vehicles/plate';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { OpenItemBadges } from './open-item-badges';

function formatTitle(job: CustomerJobSummary): string {
  if (job.pendingEstimateTotal !== null) {
    return 'Needs your approval';
  }
  if (job.stage === 'awaiting_approval') {
    return formatApprovalHeadline(job);
  }
  return job.isWaitingForParts && job.stage !== 'ready'
    ? 'Waiting for parts'
    : STAGE_APPEARANCE[job.stage].headline;
}

/** Omits `promisedAt` at `awaiting_approval`, where it depends on the customer's answer. */
function formatSchedule(job: CustomerJobSummary, now: Date): string | null {
  if (!job.isOpen || job.stage === 'awaiting_approval') {
    return null;
  }
  return job.stage === 'ready' ? formatPickupTime(job, now) : formatPromisedTime(job, now);
}

export function ActiveJobCard({ job }: { job: CustomerJobSummary }): ReactElement {
  const navigation = useNavigation();
  const scheduleText = formatSchedule(job, useCurrentTime());
  const { pendingEstimateTotal } = job;

  function openJob(): void {
    navigation.navigate('OwnerJob', { jobId: job.id });
  }

  return (
    <StageCard
      job={job}
      title={formatTitle(job)}
      subtitle={joinDetails(formatVehicleName(job.vehicle), job.garageName)}
      trailing={<Plate plate={job.vehicle.plate} />}
      isSceneLow={pendingEstimateTotal !== null}
      onPress={pendingEstimateTotal === null ? openJob : undefined}
    >
      {scheduleText !== null && <Text variant="captionStrong">{scheduleText}</Text>}
      <OpenItemBadges job={job} />
      {pendingEstimateTotal !== null && (
        <Button
          label={`Review estimate · ${formatMoney(pendingEstimateTotal, job.currency)}`}
          onPress={openJob}
        />
      )}
    </StageCard>
  );
}
