import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GarageTabScreen } from '@/components/garage/garage-tab-screen';
import { useNewJobAction } from '@/components/jobs/use-new-job-action';
import { useOpenJobs } from '@/components/jobs/use-open-jobs';
import type { FloatingButtonProps } from '@/components/ui/floating-button';
import { QueryState } from '@/components/ui/query-state';
import { Segments } from '@/components/ui/segments';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { InvoicesSegment } from '../invoices/invoices-segment';
import { QuotesSegment } from '../quotes/quotes-segment';
import { ClosedSegment } from './closed-segment';
import type { JobFilter } from './job-filters';
import { WorkshopSegment } from './workshop-segment';

type JobsSegment = 'workshop' | 'quotes' | 'invoices' | 'closed';

export type JobsParams = { segment?: JobsSegment; filter?: JobFilter } | undefined;

export function JobsScreen({
  navigation,
  route,
}: BottomTabScreenProps<{ Jobs: JobsParams }, 'Jobs'>): ReactElement {
  const { segment = 'workshop', filter = 'by_stage' } = route.params ?? {};
  const query = useOpenJobs(useSelectedLocation()?.id);
  const rootNavigation = useNavigation();
  const addActionBySegment: Partial<Record<JobsSegment, FloatingButtonProps>> = {
    workshop: useNewJobAction(),
    quotes: { label: 'New quote', onPress: () => rootNavigation.navigate('NewQuote') },
  };

  const segments = (
    <Segments<JobsSegment>
      options={[
        { value: 'workshop', label: 'Workshop', count: query.data?.length },
        { value: 'quotes', label: 'Quotes' },
        { value: 'invoices', label: 'Invoices' },
        { value: 'closed', label: 'Closed' },
      ]}
      value={segment}
      onChange={(value) => navigation.setParams({ segment: value })}
    />
  );
  return (
    <GarageTabScreen title="Jobs" segments={segments} addAction={addActionBySegment[segment]}>
      {segment === 'workshop' && (
        <QueryState query={query}>
          {(jobs) => (
            <WorkshopSegment
              jobs={jobs}
              filter={filter}
              onFilterChange={(value) => navigation.setParams({ filter: value })}
            />
          )}
        </QueryState>
      )}
      {segment === 'quotes' && <QuotesSegment />}
      {segment === 'invoices' && <InvoicesSegment />}
      {segment === 'closed' && <ClosedSegment />}
    </GarageTabScreen>
  );
}
