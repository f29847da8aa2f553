import type { ReactElement } from 'react';
import { type JobAccess, useCustomerJob } from '@/api/customer-jobs';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useSession } from '@/context/app-runtime';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { JobStatusCard } from './job-status-card';
import { StageTimeline } from './stage-timeline';
import { VisitDetails } from './visit-details';

/** The customer's Job detail, shared by the owner's screen and the tracking link. */
export function CustomerJobView({
  access,
  isLive,
}: {
  access: JobAccess;
  isLive: boolean;
}): ReactElement {
  const session = useSession();
  const query = useCustomerJob(access);
  const header = (
    <ScreenHeader
      title={query.data ? formatVehicleName(query.data.vehicle) : 'Your repair'}
      subtitle={query.data && joinDetails(query.data.number, query.data.garageName)}
      isRoot={!session}
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={query} shape="cards">
        {(job) => (
          <ScrollContent>
            <JobStatusCard job={job} isLive={isLive} />
            <StageTimeline events={job.timeline} timeZone={job.timeZone} />
            <VisitDetails job={job} />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
