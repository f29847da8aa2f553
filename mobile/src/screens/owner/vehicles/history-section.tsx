import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useHistoryPdf } from '@/api/exports';
import type { ServiceRecord, Vehicle } from '@/api/schema.generated';
import { useServiceRecords } from '@/api/service-records';
import { UploadStatus } from '@/components/photos/upload-status';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { Timeline, type TimelineEntry } from '@/components/ui/timeline';
import { colors } from '@/constants/theme';
import { formatCalendarDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatDistance } from '@/lib/vehicles';
import { usePendingCommands } from '@/offline/use-command-queue';
import { LogEntrySheet } from './log-entry-sheet';

export function HistorySection({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const navigation = useNavigation();
  const query = useServiceRecords(vehicle.id);
  const { shareFile } = useHistoryPdf(vehicle);
  const shareAction = {
    label: 'Share',
    accessibilityLabel: 'Share service history',
    onPress: shareFile,
  };
  const [editedRecord, setEditedRecord] = useState<ServiceRecord | null>(null);
  const commands = usePendingCommands();
  const pendingEntries = commands
    .filter((command) => command.type === 'add_log_entry')
    .filter((command) => command.vehicleId === vehicle.id)
    .map(({ id, body }) => ({
      id,
      color: colors.warning,
      title: body.description,
      detail: joinDetails(
        formatCalendarDate(body.date),
        body.odometer !== null && formatDistance(body.odometer, vehicle.odometerUnit),
      ),
      footer: <UploadStatus commandId={id} />,
    }));

  function createEntry(record: ServiceRecord): TimelineEntry {
    const { jobId } = record;
    const receiptCommand = commands.find(
      (command) => command.type === 'add_receipt' && command.recordId === record.id,
    );
    return {
      id: record.id,
      color: jobId ? colors.accent : colors.textMuted,
      title: record.description,
      amountLabel: formatMoney(record.cost, record.currency),
      detail: joinDetails(
        formatCalendarDate(record.date),
        record.odometer !== null && formatDistance(record.odometer, record.odometerUnit),
        record.garageName ?? 'added by you',
        record.receipt && 'with receipt',
      ),
      footer: receiptCommand && <UploadStatus commandId={receiptCommand.id} />,
      onPress: () => (jobId ? navigation.navigate('OwnerJob', { jobId }) : setEditedRecord(record)),
    };
  }

  return (
    <Section title="Service history" action={query.data?.length ? shareAction : undefined}>
      {pendingEntries.length > 0 && <Timeline entries={pendingEntries} />}
      <QueryState query={query} isInline>
        {(records) =>
          records.length > 0 ? (
            <Timeline entries={records.map(createEntry)} />
          ) : (
            pendingEntries.length === 0 && (
              <ListCard>
                <ListRow
                  title="No history yet"
                  subtitle="Garage visits and your own work appear here."
                  leading={<IconTile icon="clock-rotate-left" />}
                />
              </ListCard>
            )
          )
        }
      </QueryState>
      <LoadMoreButton query={query} label="Show older entries" />
      {editedRecord && (
        <LogEntrySheet
          vehicle={vehicle}
          record={editedRecord}
          onClose={() => setEditedRecord(null)}
        />
      )}
    </Section>
  );
}
