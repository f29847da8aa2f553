import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useOwnVehicle } from '@/api/vehicles';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { formatVehicleName } from '@/lib/vehicles';
import { HistorySection } from './history-section';
import { HistoryStatistics } from './history-statistics';
import { LogEntrySheet } from './log-entry-sheet';
import { OdometerCard } from './odometer-card';
import { OpenJobsCard } from './open-jobs-card';
import { RemindersSection } from './reminders-section';
import { VehicleActionsSection } from './vehicle-actions-section';

export function VehicleScreen({ route }: StaticScreenProps<{ vehicleId: string }>): ReactElement {
  const { vehicleId } = route.params;
  const navigation = useNavigation();
  const query = useOwnVehicle(vehicleId);
  const [isAddingEntry, setIsAddingEntry] = useState(false);
  const header = (
    <ScreenHeader
      title={query.data ? formatVehicleName(query.data) : 'Your vehicle'}
      subtitle={query.data?.vin ? `VIN ${query.data.vin}` : undefined}
      actions={
        query.data && (
          <IconButton
            icon="edit-2"
            label="Edit vehicle"
            onPress={() => navigation.navigate('EditVehicle', { vehicleId })}
          />
        )
      }
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={query} shape="scene">
        {(vehicle) => (
          <>
            <ScrollContent>
              <OdometerCard vehicle={vehicle} />
              <OpenJobsCard vehicle={vehicle} />
              <RemindersSection vehicle={vehicle} />
              <HistorySection vehicle={vehicle} />
              <HistoryStatistics vehicleId={vehicleId} />
              <VehicleActionsSection vehicle={vehicle} />
            </ScrollContent>
            <ActionBar>
              <Button
                label="Add own log entry"
                icon="plus"
                variant="secondary"
                isFlexible
                onPress={() => setIsAddingEntry(true)}
              />
            </ActionBar>
            {isAddingEntry && (
              <LogEntrySheet vehicle={vehicle} onClose={() => setIsAddingEntry(false)} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
