import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';

/** Opens the booking form on the `YYYY-MM-DD` `date`. */
export function EmptyDayRow({ title, date }: { title: string; date?: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      subtitle="Add a booking for a caller or a walk-in."
      leading={<IconTile icon="calendar-day" />}
      onPress={() => navigation.navigate('NewAppointment', { date })}
    />
  );
}
