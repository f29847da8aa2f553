import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Customer } from '@/api/schema.generated';
import { useImportedServices, useVehicleJobs } from '@/api/vehicle-history';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { RecommendedWorkCard } from './recommended-work-card';
import { VehicleHistorySearch } from './vehicle-history-search';
import { VehicleJobTimeline } from './vehicle-job-timeline';
import { VehicleSummaryCard } from './vehicle-summary-card';

const NO_JOBS = {
  icon: 'wrench',
  title: 'No jobs yet',
  message: 'Work on this vehicle will be listed here.',
} as const;

interface VehicleOverviewProps {
  customer: Customer;
  vehicle: Customer['vehicles'][number];
}

export function VehicleOverview({ customer, vehicle }: VehicleOverviewProps): ReactElement {
  const navigation = useNavigation();
  const jobsQuery = useVehicleJobs(customer.id, vehicle.id);
  const importedQuery = useImportedServices(customer.id, vehicle.id);
  const hasHistory = [jobsQuery, importedQuery].some(({ data }) => data?.length);
  const [isSearching, setIsSearching] = useState(false);
  const params = { customerId: customer.id, vehicleId: vehicle.id };
  const searchAction = {
    label: 'Search',
    accessibilityLabel: 'Search history',
    onPress: () => setIsSearching(true),
  };

  if (isSearching) {
    return <VehicleHistorySearch {...params} onClose={() => setIsSearching(false)} />;
  }
  return (
    <>
      <ScrollContent>
        <VehicleSummaryCard vehicle={vehicle} />
        <RecommendedWorkCard customerId={customer.id} vehicle={vehicle} />
        <Section title="History" action={hasHistory ? searchAction : undefined}>
          <VehicleJobTimeline {...params} emptyState={NO_JOBS} />
        </Section>
      </ScrollContent>
      {!vehicle.isArchived && !customer.isArchived && (
        <ActionBar>
          <Button
            label="Book"
            accessibilityLabel="Book an appointment"
            icon="calendar"
            variant="secondary"
            onPress={() => navigation.navigate('NewAppointment', params)}
          />
          <Button
            label="New job card"
            icon="plus"
            isFlexible
            onPress={() => navigation.navigate('NewJob', params)}
          />
        </ActionBar>
      )}
    </>
  );
}
