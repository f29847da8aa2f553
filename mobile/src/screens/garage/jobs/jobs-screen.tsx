import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useJobCounts, useJobs } from '@/api/jobs';
import { GarageTabHeader } from '@/components/garage/garage-tab-header';
import { useListFilter } from '@/components/garage/use-list-filter';
import { JobListCard } from '@/components/jobs/job-list-card';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { NO_MATCHES, PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { breakpoints } from '@/constants/theme';
import { useCurrentUser } from '@/context/account-context';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { getEmptyState, getFilterQuery, type JobFilter, listFilterOptions } from './job-filters';

export type JobsParams =
  { segment?: 'workshop' | 'invoices' | 'closed'; filter?: JobFilter } | undefined;

export function JobsScreen({ route }: { route: { params?: JobsParams } }): ReactElement {
  const navigation = useNavigation();
  const { staff } = useCurrentUser();
  const locationId = useSelectedLocation()?.id;
  const { filter, setFilter, searchText, setSearchText, search } = useListFilter(
    route.params,
    'open',
  );
  // A search covers every stage, closed jobs included.
  const jobsQuery = useJobs({
    locationId,
    ...(search ? { search } : getFilterQuery(filter, staff?.id)),
  });
  const { data: counts } = useJobCounts({ locationId });
  // A mouse cannot drag the chips horizontally, so they wrap in a wide window.
  const isWide = useWindowDimensions().width >= breakpoints.wide;

  const header = (
    <GarageTabHeader title="Jobs">
      <SearchField
        placeholder="Plate, customer or job"
        value={searchText}
        onChange={setSearchText}
      />
    </GarageTabHeader>
  );
  const filterChips = (
    <Chips
      label="Filter jobs"
      options={listFilterOptions(counts)}
      value={filter}
      onChange={setFilter}
      isWrapping={isWide}
    />
  );
  return (
    <Screen header={header}>
      <PagedList
        query={jobsQuery}
        shape="cards"
        toolbar={!search && filterChips}
        emptyState={search ? NO_MATCHES : getEmptyState(filter)}
        renderItem={(job) => <JobListCard job={job} isLocationVisible={!locationId} />}
      />
      <ActionBar>
        <Button
          label="Invoices"
          variant="secondary"
          onPress={() => navigation.navigate('Invoices')}
        />
        <Button
          label="New job card"
          icon="plus"
          isFlexible
          onPress={() => navigation.navigate('NewJob')}
        />
      </ActionBar>
    </Screen>
  );
}
