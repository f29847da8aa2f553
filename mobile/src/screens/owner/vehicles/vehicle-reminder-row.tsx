import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reminder } from '@/api/schema.generated';
import { formatRepeatText } from '@/components/reminders/reminder-messages';
import { BookReminderButton } from '@/components/reminders/reminder-row';
import {
  ReminderDueText,
  ReminderProgress,
  ReminderTile,
} from '@/components/reminders/reminder-status';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

interface VehicleReminderRowProps {
  reminder: Reminder;
  /** Adds the booking button. */
  isNext: boolean;
  onPress: () => void;
}

export function VehicleReminderRow({
  reminder,
  isNext,
  onPress,
}: VehicleReminderRowProps): ReactElement {
  const detail = reminder.garageName ?? formatRepeatText(reminder);
  return (
    <View style={reminder.locationId !== null && styles.withProgress}>
      <ListRow
        title={reminder.title}
        subtitle={
          <>
            <ReminderDueText reminder={reminder} />
            {detail !== null && <Text variant="caption">{detail}</Text>}
          </>
        }
        leading={<ReminderTile reminder={reminder} />}
        control={isNext && <BookReminderButton reminder={reminder} />}
        onPress={onPress}
      />
      <ReminderProgress reminder={reminder} />
    </View>
  );
}

const styles = StyleSheet.create({
  withProgress: { paddingBottom: spacing.lg },
});
