import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOwnJobs } from '@/api/customer-jobs';
import { useOpenReminders } from '@/api/reminders';
import { useAllPages } from '@/api/use-all-pages';
import { useOwnVehicles } from '@/api/vehicles';
import { TabHeader } from '@/components/account/tab-header';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { VehicleCard } from './vehicle-card';

export function VehiclesScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useOwnVehicles();
  const { data: openJobs } = useOwnJobs({ isOpen: 'true' });
  const { data: reminders } = useAllPages(useOpenReminders());
  return (
    <Screen header={<TabHeader title="Vehicles" subtitle="Everything you drive" />}>
      <PagedList
        query={query}
        emptyState={{
          icon: 'car',
          title: 'No vehicles yet',
          message: 'Add one to follow its repairs and keep its history.',
        }}
        renderItem={(vehicle) => (
          <VehicleCard
            vehicle={vehicle}
            openJob={openJobs?.find((job) => job.ownerVehicleId === vehicle.id)}
            nextReminder={reminders?.find((reminder) => reminder.vehicleId === vehicle.id)}
          />
        )}
      />
      <ActionBar>
        <Button
          label="Add vehicle"
          icon="plus"
          isFlexible
          onPress={() => navigation.navigate('NewVehicle')}
        />
      </ActionBar>
    </Screen>
  );
}
