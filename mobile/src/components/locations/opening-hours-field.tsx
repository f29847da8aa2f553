import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame } from '@/components/form/field-frame';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { colors } from '@/constants/theme';
import { showSuccessToast } from '@/lib/toasts';
import { DayPeriods } from './day-periods';
import type { LocationValues } from './location-schema';
import {
  copyDayPeriods,
  formatOpeningPeriod,
  hasUniformHours,
  listDayPeriods,
  type OpeningPeriod,
} from './opening-hours-rules';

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

function formatEditedPeriod(period: OpeningPeriod): string {
  return period.opensAt && period.closesAt ? formatOpeningPeriod(period) : 'Time missing';
}

/** One row per weekday. A press expands the row's editor. */
export function OpeningHoursField({ control }: { control: Control<LocationValues> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'hours' });
  const [expandedWeekday, setExpandedWeekday] = useState<number | null>(null);
  const canCopy = !hasUniformHours(field.value);

  function replacePeriods(weekday: number, periods: OpeningPeriod[]): void {
    field.onChange([...field.value.filter((period) => period.weekday !== weekday), ...periods]);
  }

  function copyPeriods(weekday: number, dayName: string): void {
    field.onChange(copyDayPeriods(field.value, weekday));
    showSuccessToast(`All open days now have ${dayName}’s hours`);
  }

  return (
    <FieldFrame label="Opening hours" errorMessage={fieldState.error?.message}>
      <ListCard>
        {WEEKDAY_NAMES.map((dayName, index) => {
          const weekday = index + 1;
          const periods = listDayPeriods(field.value, weekday);
          const isOpen = periods.length > 0;
          const isExpanded = weekday === expandedWeekday;
          return (
            <View key={dayName}>
              <ListRow
                title={dayName}
                subtitle={isOpen ? periods.map(formatEditedPeriod).join('\n') : 'Closed'}
                trailing={
                  <Icon
                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                    color={colors.textMuted}
                  />
                }
                onPress={() => setExpandedWeekday(isExpanded ? null : weekday)}
              />
              {isExpanded && (
                <SwitchRow
                  title={`Open on ${dayName}s`}
                  value={isOpen}
                  onChange={() =>
                    replacePeriods(weekday, isOpen ? [] : [createDefaultPeriod(weekday)])
                  }
                />
              )}
              {isExpanded && isOpen && (
                <DayPeriods
                  dayName={dayName}
                  periods={periods}
                  onChange={(newPeriods) => replacePeriods(weekday, newPeriods)}
                  onCopy={canCopy ? () => copyPeriods(weekday, dayName) : undefined}
                />
              )}
            </View>
          );
        })}
      </ListCard>
    </FieldFrame>
  );
}
