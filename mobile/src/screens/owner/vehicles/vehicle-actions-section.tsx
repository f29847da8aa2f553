import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useFetchOwnVehicleJobs } from '@/api/customer-jobs';
import type { CustomerJobSummary, Vehicle } from '@/api/schema.generated';
import { useAllPages } from '@/api/use-all-pages';
import { useDeleteOwnVehicle, useOwnVehicles } from '@/api/vehicles';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { localizeSpelling } from '@/lib/spelling';
import { showSuccessToast } from '@/lib/toasts';
import { formatVehicleName } from '@/lib/vehicles';
import { MergeVehicleSheet } from './merge-vehicle-sheet';

function listDeletionWarnings(job: CustomerJobSummary): string[] {
  const { invoice, garageName } = job;
  const warnings = job.isOpen ? [`Repair ${job.number} at ${garageName} is still open.`] : [];
  if (invoice && invoice.balance > 0) {
    const balance = formatMoney(invoice.balance, job.currency);
    warnings.push(`You still owe ${garageName} ${balance} on invoice ${invoice.number}.`);
  }
  return warnings;
}

export function VehicleActionsSection({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const vehicleId = vehicle.id;
  const navigation = useNavigation();
  const { data: vehicles = [] } = useAllPages(useOwnVehicles());
  const otherVehicles = vehicles.filter(({ id }) => id !== vehicleId);
  const [isMerging, setIsMerging] = useState(false);
  const requestConfirmation = useConfirmDialog();
  const deleteVehicle = useDeleteOwnVehicle(vehicleId);
  const fetchJobs = useFetchOwnVehicleJobs(vehicleId);

  async function deleteIfConfirmed(): Promise<void> {
    const warnings = (await fetchJobs()).flatMap(listDeletionWarnings);
    const isConfirmed = await requestConfirmation({
      title: `Delete your ${formatVehicleName(vehicle)}?`,
      message: [
        ...warnings,
        localizeSpelling(
          'Its repairs, invoices, history and reminders leave your account, and its upcoming bookings are cancelled. Garages keep their own records.',
        ),
      ].join('\n\n'),
      confirmLabel: warnings.length > 0 ? 'Delete anyway' : 'Delete',
    });
    if (isConfirmed) {
      await deleteVehicle();
      showSuccessToast('Vehicle deleted');
      navigation.goBack();
    }
  }

  return (
    <Section title="More">
      <ListCard>
        <ListRow
          title="Book a visit"
          leading={<IconTile icon="calendar-plus" />}
          onPress={() => navigation.navigate('NewBooking', { vehicleId })}
        />
        <ListRow
          title="Import log entries"
          subtitle="From a spreadsheet or another app"
          leading={<IconTile icon="file-import" />}
          onPress={() => navigation.navigate('Import', { kind: 'log_entries', vehicleId })}
        />
        {otherVehicles.length > 0 && (
          <ListRow
            title="Merge a duplicate"
            subtitle="If this vehicle is in your list twice"
            leading={<IconTile icon="code-merge" />}
            onPress={() => setIsMerging(true)}
          />
        )}
        <ListRow
          title="Delete vehicle"
          leading={<IconTile icon="trash-can" color={colors.danger} />}
          onPress={deleteIfConfirmed}
        />
      </ListCard>
      {isMerging && (
        <MergeVehicleSheet
          vehicle={vehicle}
          otherVehicles={otherVehicles}
          onClose={() => setIsMerging(false)}
        />
      )}
    </Section>
  );
}
