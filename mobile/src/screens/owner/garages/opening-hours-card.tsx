import type { ReactElement } from 'react';
import type { DirectoryLocation } from '@/api/schema.generated';
import {
  formatClosurePeriod,
  groupClosureDates,
  listUpcomingClosureDates,
} from '@/components/locations/closure-periods';
import { formatOpeningPeriod, listSortedPeriods } from '@/components/locations/opening-hours-rules';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCalendarDate, getIsoWeekday } from '@/lib/dates';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MAX_CLOSURE_COUNT = 3;

/** 2024-01-01 was a Monday. */
function formatWeekday(weekday: number): string {
  return formatCalendarDate(`2024-01-0${weekday}`, { weekday: 'long' });
}

function listPeriodLabels(hours: DirectoryLocation['hours'], weekday: number): string[] {
  const labels = listSortedPeriods(hours, weekday).map(formatOpeningPeriod);
  return labels.length > 0 ? labels : ['Closed'];
}

export function OpeningHoursCard({ location }: { location: DirectoryLocation }): ReactElement {
  const now = useCurrentTime();
  const closures = groupClosureDates(listUpcomingClosureDates(location, now));
  const currentWeekday = getIsoWeekday(now, location.timeZone);
  return (
    <Card>
      {WEEKDAYS.map((weekday) => {
        const textProps =
          weekday === currentWeekday
            ? ({ variant: 'label' } as const)
            : { color: colors.textMuted };
        return (
          <Row
            key={weekday}
            align="flex-start"
            justify="space-between"
            gap="xs"
            isWrapping
            accessible
          >
            <Text {...textProps}>{formatWeekday(weekday)}</Text>
            <Column gap="none" align="flex-end">
              {listPeriodLabels(location.hours, weekday).map((label) => (
                <Text key={label} {...textProps}>
                  {label}
                </Text>
              ))}
            </Column>
          </Row>
        );
      })}
      {closures.slice(0, MAX_CLOSURE_COUNT).map((period) => (
        <Banner
          key={period.firstDate}
          icon="calendar"
          color={colors.warning}
          message={`Closed ${formatClosurePeriod(period)}`}
        />
      ))}
    </Card>
  );
}
