import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';

export function OwnHoursRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Your hours"
      subtitle="Clocked and billed"
      leading={<IconTile icon="stopwatch" />}
      onPress={() => navigation.navigate('OwnHours')}
    />
  );
}
