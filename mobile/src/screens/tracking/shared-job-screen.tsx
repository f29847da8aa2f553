import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSharedJob } from '@/api/customer-jobs';
import { useLiveUpdates } from '@/api/use-live-updates';
import { convertStageEvent } from '@/components/customer-job/job-events';
import { formatStageSentence } from '@/components/customer-job/job-messages';
import { JobTimeline } from '@/components/customer-job/job-timeline';
import { StageCard } from '@/components/customer-job/stage-card';
import { GuestFooter } from '@/components/tracking/guest-footer';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { formatVehicleName } from '@/lib/vehicles';
import { isLinkError, LinkErrorScreen } from './link-error-screen';
import { useIsRootPage } from './use-is-root-page';
import { usePageTitle } from './use-page-title';

export function SharedJobScreen({ route }: StaticScreenProps<{ token: string }>): ReactElement {
  const { token } = route.params;
  const isRootPage = useIsRootPage();
  const query = useSharedJob(token);
  const isLive = useLiveUpdates('shareToken', token);
  const hasLinkError = isLinkError(query.error);
  const title =
    query.data && !hasLinkError ? formatVehicleName(query.data.vehicle) : 'Repair progress';
  usePageTitle(title);
  if (hasLinkError) {
    return <LinkErrorScreen error={query.error} sender="the vehicle’s owner" />;
  }
  const header = (
    <ScreenHeader title={title} subtitle={query.data?.garageName} isRoot={isRootPage} />
  );
  return (
    <Screen header={header}>
      <QueryState query={query} shape="scene">
        {(job) => (
          <ScrollContent>
            <StageCard
              job={job}
              title={formatStageSentence(job, 'The')}
              subtitle="Shared with you by the owner"
              isLive={isLive}
            />
            <JobTimeline events={job.timeline.map(convertStageEvent)} timeZone={job.timeZone} />
            <GuestFooter />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
