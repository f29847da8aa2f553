import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOwnVehicles } from '@/api/vehicles';
import { TabHeader } from '@/components/account/tab-header';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { VehicleRow } from '@/components/vehicles/vehicle-row';

export function VehiclesScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useOwnVehicles();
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
          <ListCard>
            <VehicleRow
              vehicle={vehicle}
              onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
            />
          </ListCard>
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
