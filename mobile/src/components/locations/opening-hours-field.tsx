import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, FieldRow } from '@/components/form/field-frame';
import { ListCard } from '@/components/ui/card';
import { DateTimeInput } from '@/components/ui/date-time-input';
import { SwitchRow } from '@/components/ui/switch-row';
import { spacing } from '@/constants/theme';
import type { LocationValues, OpeningPeriod } from './location-schema';

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export function createDefaultPeriod(weekday: number): OpeningPeriod {
  return { weekday, opensAt: '09:00', closesAt: '17:00' };
}

export function OpeningHoursField({ control }: { control: Control<LocationValues> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'hours' });

  function replacePeriods(weekday: number, periods: OpeningPeriod[]): void {
    field.onChange([...field.value.filter((period) => period.weekday !== weekday), ...periods]);
  }

  return (
    <FieldFrame label="Opening hours" errorMessage={fieldState.error?.message}>
      <ListCard>
        {WEEKDAY_NAMES.map((dayName, index) => {
          const weekday = index + 1;
          const period = field.value.find((candidate) => candidate.weekday === weekday);
          return (
            <View key={dayName}>
              <SwitchRow
                title={dayName}
                subtitle={period ? undefined : 'Closed'}
                value={period !== undefined}
                onChange={(isOpen) =>
                  replacePeriods(weekday, isOpen ? [createDefaultPeriod(weekday)] : [])
                }
              />
              {period && (
                <View style={styles.times}>
                  <FieldRow>
                    <DateTimeInput
                      label={`${dayName} opens`}
                      mode="time"
                      value={period.opensAt}
                      onChange={(opensAt) => replacePeriods(weekday, [{ ...period, opensAt }])}
                    />
                    <DateTimeInput
                      label={`${dayName} closes`}
                      mode="time"
                      value={period.closesAt}
                      onChange={(closesAt) => replacePeriods(weekday, [{ ...period, closesAt }])}
                    />
                  </FieldRow>
                </View>
              )}
            </View>
          );
        })}
      </ListCard>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  times: { paddingBottom: spacing.md },
});
