import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { GarageTabHeader } from '@/components/garage/garage-tab-header';
import { NewJobButton } from '@/components/jobs/new-job-button';
import { useOpenJobs } from '@/components/jobs/use-open-jobs';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { useIsWideWindow } from '@/hooks/use-is-wide-window';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { InvoicesSegment } from '../invoices/invoices-segment';
import { ClosedSegment } from './closed-segment';
import type { JobFilter } from './job-filters';
import { WorkshopSegment } from './workshop-segment';

type JobsSegment = 'workshop' | 'invoices' | 'closed';

export type JobsParams = { segment?: JobsSegment; filter?: JobFilter } | undefined;

export function JobsScreen({
  navigation,
  route,
}: BottomTabScreenProps<{ Jobs: JobsParams }, 'Jobs'>): ReactElement {
  const { segment = 'workshop', filter = 'by_stage' } = route.params ?? {};
  const query = useOpenJobs(useSelectedLocation()?.id);
  const isWide = useIsWideWindow();

  const segments = (
    <Segments<JobsSegment>
      options={[
        { value: 'workshop', label: 'Workshop', count: query.data?.length },
        { value: 'invoices', label: 'Invoices' },
        { value: 'closed', label: 'Closed' },
      ]}
      value={segment}
      onChange={(value) => navigation.setParams({ segment: value })}
    />
  );
  return (
    <Screen
      header={<GarageTabHeader title="Jobs" segments={segments} isFullWidth={isWide} />}
      isFullWidth={isWide}
      floatingButton={segment === 'workshop' && <NewJobButton />}
    >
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
      {segment === 'invoices' && <InvoicesSegment />}
      {segment === 'closed' && <ClosedSegment />}
    </Screen>
  );
}
