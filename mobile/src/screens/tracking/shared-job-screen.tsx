import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSharedJob } from '@/api/customer-jobs';
import { useLiveUpdates } from '@/api/use-live-updates';
import { convertStageEvent } from '@/components/customer-job/job-events';
import { JobTimeline } from '@/components/customer-job/job-timeline';
import { StageCard } from '@/components/customer-job/stage-card';
import { GuestFooter } from '@/components/tracking/guest-footer';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { useSession } from '@/context/app-runtime';
import { formatVehicleName } from '@/lib/vehicles';

export function SharedJobScreen({ route }: StaticScreenProps<{ token: string }>): ReactElement {
  const { token } = route.params;
  const session = useSession();
  const query = useSharedJob(token);
  const isLive = useLiveUpdates('shareToken', token);
  const vehicle = query.data?.vehicle;
  const header = (
    <ScreenHeader
      title={vehicle ? formatVehicleName(vehicle) : 'Repair progress'}
      subtitle={query.data?.garageName}
      isRoot={!session}
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={query} shape="cards">
        {(job) => (
          <ScrollContent>
            <StageCard
              stage={job.stage}
              title={STAGE_APPEARANCE[job.stage].label}
              subtitle="Shared with you by the owner"
              isLive={job.isOpen && isLive}
            />
            <JobTimeline events={job.timeline.map(convertStageEvent)} timeZone={job.timeZone} />
            <GuestFooter />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
