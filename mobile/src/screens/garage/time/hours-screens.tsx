import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useBilledLabour, useClockedEntries } from '@/api/reports';
import type { TimeEntry } from '@/api/schema.generated';
import { CURRENT_WEEK, type DateRange, type Period } from '@/components/periods/period-rules';
import { formatHourCount } from '@/components/time/time-messages';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useIsAdmin } from '@/context/account-context';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatShortDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { RecordListScreen } from '../reports/record-list-screen';
import { HoursSegment } from './hours-segment';
import { TimeEntryRow } from './time-entry-row';
import { EditTimeEntrySheet } from './time-entry-sheets';

export function OwnHoursScreen(): ReactElement {
  const [period, setPeriod] = useState<Period>(CURRENT_WEEK);
  const subtitle = useSelectedLocation()?.name ?? 'All locations';
  return (
    <Screen header={<ScreenHeader title="Your hours" subtitle={subtitle} />}>
      <HoursSegment period={period} onPeriodChange={setPeriod} />
    </Screen>
  );
}

export function ClockedHoursScreen({
  route: { params },
}: StaticScreenProps<DateRange & { mechanicId?: string; isOvernight?: 'true' }>): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const query = useClockedEntries({ ...params, locationId: useSelectedLocation()?.id });
  const [editedEntry, setEditedEntry] = useState<TimeEntry>();
  const mechanicName = params.mechanicId && query.data?.[0]?.mechanicName;
  return (
    <>
      <RecordListScreen
        title={params.isOvernight ? 'Overnight timers' : joinDetails('Clocked', mechanicName)}
        range={params}
        query={query}
        renderItem={(entry) => (
          <TimeEntryRow
            entry={entry}
            title={joinDetails(
              entry.jobNumber,
              params.mechanicId ? entry.plate : entry.mechanicName,
            )}
            onPress={() =>
              isAdmin
                ? setEditedEntry(entry)
                : navigation.navigate('JobCard', { jobId: entry.jobId })
            }
          />
        )}
      />
      {editedEntry && (
        <EditTimeEntrySheet
          entry={query.data?.find(({ id }) => id === editedEntry.id) ?? editedEntry}
          onClose={() => setEditedEntry(undefined)}
        />
      )}
    </>
  );
}

/** Without `mechanicId`, lists the labour that has no mechanic. */
export function BilledHoursScreen({
  route: { params },
}: StaticScreenProps<DateRange & { mechanicId?: string }>): ReactElement {
  const navigation = useNavigation();
  const query = useBilledLabour({
    ...params,
    isUnassigned: String(!params.mechanicId),
    locationId: useSelectedLocation()?.id,
  });
  return (
    <RecordListScreen
      title={joinDetails(
        'Billed',
        params.mechanicId ? query.data?.[0]?.mechanicName : 'No mechanic',
      )}
      range={params}
      query={query}
      renderItem={({ invoiceId, invoiceNumber, plate, date, hours }) => (
        <ListRow
          title={joinDetails(invoiceNumber, plate)}
          subtitle={joinDetails(formatShortDate(date), hours < 0 && 'voided or reassigned')}
          trailing={<Text variant="label">{formatHourCount(hours)}</Text>}
          onPress={() => navigation.navigate('Invoice', { invoiceId })}
        />
      )}
    />
  );
}
