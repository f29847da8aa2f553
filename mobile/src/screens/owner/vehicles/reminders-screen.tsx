import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOpenReminders } from '@/api/reminders';
import { ReminderRow } from '@/components/reminders/reminder-row';
import { ListCard } from '@/components/ui/card';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function RemindersScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useOpenReminders();
  return (
    <Screen header={<ScreenHeader title="Reminders" subtitle="All your vehicles" />}>
      <PagedList
        query={query}
        emptyState={{
          icon: 'bell',
          title: 'Nothing coming up',
          message: 'Open a vehicle to add a reminder.',
          action: {
            label: 'Choose a vehicle',
            onPress: () => navigation.navigate('OwnerTabs', { screen: 'Vehicles' }, { pop: true }),
          },
        }}
        renderItem={(reminder) => (
          <ListCard>
            <ReminderRow reminder={reminder} />
          </ListCard>
        )}
      />
    </Screen>
  );
}
