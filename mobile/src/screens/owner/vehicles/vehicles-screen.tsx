import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOwnJobs } from '@/api/customer-jobs';
import { useOpenReminders } from '@/api/reminders';
import { useAllPages } from '@/api/use-all-pages';
import { useOwnVehicles } from '@/api/vehicles';
import { TabHeader } from '@/components/account/tab-header';
import { FloatingButton } from '@/components/ui/floating-button';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { BayScene } from '@/components/vehicles/bay-scene';
import { VehicleCard } from './vehicle-card';

export function VehiclesScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useOwnVehicles();
  const { data: openJobs } = useOwnJobs({ isOpen: 'true' });
  const { data: reminders } = useAllPages(useOpenReminders());
  const addAction = { label: 'Add vehicle', onPress: () => navigation.navigate('NewVehicle') };
  return (
    <Screen
      header={<TabHeader title="Vehicles" subtitle="Everything you drive" />}
      floatingButton={query.data?.length === 0 ? undefined : <FloatingButton {...addAction} />}
    >
      <PagedList
        query={query}
        shape="scene"
        emptyState={{
          drawing: <BayScene />,
          title: 'No vehicles yet',
          message: 'Add one to follow its repairs and keep its history.',
          action: { ...addAction, icon: 'plus' },
        }}
        renderItem={(vehicle) => (
          <VehicleCard
            vehicle={vehicle}
            openJob={openJobs?.find((job) => job.ownerVehicleId === vehicle.id)}
            nextReminder={reminders?.find((reminder) => reminder.vehicleId === vehicle.id)}
          />
        )}
      />
    </Screen>
  );
}
