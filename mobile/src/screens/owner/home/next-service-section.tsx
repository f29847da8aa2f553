import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOpenReminders } from '@/api/reminders';
import { ReminderRow } from '@/components/reminders/reminder-row';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';

const MAX_VISIBLE_REMINDERS = 2;

export function NextServiceSection(): ReactElement {
  const navigation = useNavigation();
  const query = useOpenReminders();
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all reminders',
    onPress: () => navigation.navigate('Reminders'),
  };
  return (
    <Section title="Next service" action={query.data?.length ? seeAllAction : undefined}>
      <QueryState query={query} isInline>
        {(reminders) => (
          <ListCard>
            {reminders.slice(0, MAX_VISIBLE_REMINDERS).map((reminder) => (
              <ReminderRow key={reminder.id} reminder={reminder} />
            ))}
            {reminders.length === 0 && (
              <ListRow
                title="No reminders yet"
                subtitle="One appears here after a garage services your vehicle."
                leading={<IconTile icon="bell" />}
              />
            )}
          </ListCard>
        )}
      </QueryState>
    </Section>
  );
}
