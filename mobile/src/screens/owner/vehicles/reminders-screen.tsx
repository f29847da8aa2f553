import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOpenReminders } from '@/api/reminders';
import { ReminderRow } from '@/components/reminders/reminder-row';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { BayScene } from '@/components/vehicles/bay-scene';

export function RemindersScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useOpenReminders();
  return (
    <Screen header={<ScreenHeader title="Reminders" subtitle="All your vehicles" />}>
      <PagedList
        query={query}
        emptyState={{
          drawing: <BayScene isLow />,
          title: 'Nothing coming up',
          message: 'Open a vehicle to add a reminder.',
          action: {
            label: 'Choose a vehicle',
            onPress: () => navigation.navigate('OwnerTabs', { screen: 'Vehicles' }, { pop: true }),
          },
        }}
        isDivided
        renderItem={(reminder) => <ReminderRow reminder={reminder} />}
      />
    </Screen>
  );
}
