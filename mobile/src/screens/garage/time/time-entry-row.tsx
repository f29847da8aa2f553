import type { ReactElement } from 'react';
import type { TimeEntry } from '@/api/schema.generated';
import { formatHourCount } from '@/components/time/time-messages';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDay, formatShortDate, formatTime, getCalendarDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

interface TimeEntryRowProps {
  entry: TimeEntry;
  title: string;
  onPress?: () => void;
}

function formatEntryRange({ startedAt, endedAt, timeZone }: TimeEntry, now: Date): string {
  const startDate = getCalendarDate(startedAt, timeZone);
  const start = joinDetails(formatShortDate(startDate), formatTime(startedAt, timeZone));
  if (endedAt === null) {
    return start;
  }
  const endDay =
    getCalendarDate(endedAt, timeZone) === startDate
      ? ''
      : `${formatDay(endedAt, timeZone, now)}, `;
  return `${start} – ${endDay}${formatTime(endedAt, timeZone)}`;
}

function EntryStatus({ entry }: { entry: TimeEntry }): ReactElement {
  if (entry.isOvernight) {
    return <Badge label="Overnight" color={colors.warning} />;
  }
  return entry.endedAt === null ? (
    <Badge label="Running" color={colors.success} />
  ) : (
    <Text variant="label">{formatHourCount(entry.hours)}</Text>
  );
}

export function TimeEntryRow({ entry, ...rowProps }: TimeEntryRowProps): ReactElement {
  const subtitle = joinDetails(
    formatEntryRange(entry, useCurrentTime()),
    entry.isOvernight && 'not counted',
    entry.isCorrected && 'set by an admin',
  );
  return <ListRow {...rowProps} subtitle={subtitle} trailing={<EntryStatus entry={entry} />} />;
}
