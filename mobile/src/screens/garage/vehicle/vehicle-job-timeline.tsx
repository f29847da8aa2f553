import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { VehicleJob } from '@/api/schema.generated';
import type { PagedQuery } from '@/api/use-api-query';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { QueryState } from '@/components/ui/query-state';
import { StateMessage, type StateMessageProps } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { Timeline, type TimelineEntry } from '@/components/ui/timeline';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDay } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { getFirstName, joinDetails } from '@/lib/text';
import { formatDistance } from '@/lib/vehicles';

function formatJobDetail(job: VehicleJob, now: Date): string {
  const { label } = STAGE_APPEARANCE[job.stage];
  if (job.isOpen) {
    return joinDetails(label, job.number);
  }
  return joinDetails(
    `${label} ${formatDay(job.stageChangedAt, job.timeZone, now)}`,
    formatDistance(job.odometerIn, job.odometerUnit),
    job.mechanicName && getFirstName(job.mechanicName),
  );
}

interface VehicleJobTimelineProps {
  query: PagedQuery<VehicleJob>;
  /** A job of any other customer is labelled as a previous owner's. */
  customerId: string;
  emptyState: StateMessageProps;
}

export function VehicleJobTimeline({
  query,
  customerId,
  emptyState,
}: VehicleJobTimelineProps): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();

  function createEntry(job: VehicleJob): TimelineEntry {
    const hasAmount = job.invoice !== null || (job.stage !== 'cancelled' && job.total > 0);
    return {
      id: job.id,
      color: STAGE_APPEARANCE[job.stage].color,
      title: job.description,
      amountLabel: hasAmount ? formatMoney(job.total, job.currency) : undefined,
      detail: formatJobDetail(job, now),
      footer: job.customerId !== customerId && (
        <Text variant="caption">Previous owner: {job.customerName}</Text>
      ),
      onPress: () => navigation.navigate('JobCard', { jobId: job.id }),
    };
  }

  return (
    <QueryState query={query} isInline>
      {(jobs) =>
        jobs.length === 0 ? (
          <StateMessage {...emptyState} />
        ) : (
          <>
            <Timeline entries={jobs.map(createEntry)} />
            <LoadMoreButton query={query} label="Show earlier jobs" />
          </>
        )
      }
    </QueryState>
  );
}
