import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOwnJobs } from '@/api/customer-jobs';
import type { CustomerJobSummary } from '@/api/schema.generated';
import { useOwnVehicles } from '@/api/vehicles';
import { ConfirmPhonePrompt } from '@/components/account/confirm-phone-prompt';
import { PushPrompt } from '@/components/account/push-prompt';
import { TabHeader } from '@/components/account/tab-header';
import { Button } from '@/components/ui/button';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateMessage } from '@/components/ui/state-message';
import { BayScene } from '@/components/vehicles/bay-scene';
import { useCurrentUser } from '@/context/account-context';
import { formatCount, getFirstName } from '@/lib/text';
import { ActiveJobCard } from './active-job-card';
import { BookingPrompt } from './booking-prompt';
import { NextServiceSection } from './next-service-section';
import { OpenQuoteCards } from './open-quote-cards';
import { RecentRepairsSection } from './recent-repairs-section';
import { UpcomingBookingSection } from './upcoming-booking-section';

function formatRepairCount(jobCount: number): string {
  return `${jobCount === 0 ? 'No repairs' : formatCount(jobCount, 'repair')} in progress`;
}

function hasPendingEstimate(job: CustomerJobSummary): boolean {
  return job.pendingEstimateTotal !== null;
}

function renderJobCard(job: CustomerJobSummary): ReactElement {
  return <ActiveJobCard key={job.id} job={job} />;
}

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const jobsQuery = useOwnJobs({ isOpen: 'true' });
  // A garage can also send an estimate for a delivered or cancelled job.
  const { data: closedJobs = [] } = useOwnJobs({ isOpen: 'false' });
  const { data: vehicles } = useOwnVehicles();
  const header = (
    <TabHeader
      title={`Hi, ${getFirstName(user.name)}`}
      subtitle={jobsQuery.data && formatRepairCount(jobsQuery.data.length)}
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={jobsQuery} shape="scene">
        {(jobs) => (
          <ScrollContent>
            {jobs.filter(hasPendingEstimate).map(renderJobCard)}
            {closedJobs.filter(hasPendingEstimate).map(renderJobCard)}
            <ConfirmPhonePrompt />
            {jobs.filter((job) => !hasPendingEstimate(job)).map(renderJobCard)}
            <LoadMoreButton query={jobsQuery} label="Show more repairs" />
            <OpenQuoteCards />
            {vehicles?.length === 0 ? (
              <>
                <StateMessage
                  drawing={<BayScene />}
                  title="Add your first vehicle"
                  message="Follow its repairs live and keep its service history in one place."
                  action={{
                    label: 'Add vehicle',
                    icon: 'plus',
                    onPress: () => navigation.navigate('NewVehicle'),
                  }}
                />
                <Button
                  label="Book a visit"
                  icon="calendar"
                  variant="secondary"
                  onPress={() => navigation.navigate('NewBooking')}
                />
              </>
            ) : (
              <>
                {jobs.length === 0 && <BookingPrompt vehicle={vehicles?.[0]} />}
                <NextServiceSection />
                <UpcomingBookingSection hasBookAction={jobs.length > 0} />
                <RecentRepairsSection
                  closedJobs={closedJobs.filter((job) => !hasPendingEstimate(job))}
                />
                <PushPrompt />
              </>
            )}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
