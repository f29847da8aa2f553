import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { RecommendedWork, Vehicle } from '@/api/schema.generated';
import { useVehicleJobs } from '@/api/vehicle-history';
import { useAddDeclinedLine } from '@/api/work-suggestions';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';

interface DeclinedWorkRowProps {
  customerId: string;
  vehicle: Vehicle;
  group: RecommendedWork['declinedGroups'][number];
}

/** The Quote button adds `group` to the vehicle's open job, or opens the intake form without one. */
export function DeclinedWorkRow({
  customerId,
  vehicle,
  group,
}: DeclinedWorkRowProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { currency } = useCurrentGarage();
  const { data: jobs } = useVehicleJobs(customerId, vehicle.id);
  const openJob = jobs?.find((job) => job.isOpen && !job.invoice && job.vehicleId === vehicle.id);
  const addDeclinedLine = useAddDeclinedLine(openJob?.id ?? '', group.firstLineId);
  const canQuote = jobs !== undefined && !vehicle.isArchived && openJob?.id !== group.jobId;

  async function quoteWork(): Promise<void> {
    if (!openJob) {
      navigation.navigate('NewJob', { customerId, vehicleId: vehicle.id });
      return;
    }
    await addDeclinedLine();
    showSuccessToast(`Added to ${openJob.number}`);
    navigation.navigate('JobCard', { jobId: openJob.id });
  }

  return (
    <ListRow
      title={`${group.title} declined`}
      subtitle={joinDetails(group.jobNumber, formatMoney(group.subtotal, currency))}
      leading={!isNarrow && <IconTile icon="clock-rotate-left" color={colors.warning} />}
      control={
        canQuote && (
          <Button
            label="Quote"
            accessibilityLabel={`Quote ${group.title}`}
            variant="tinted"
            isCompact
            onPress={quoteWork}
          />
        )
      }
      onPress={() => navigation.navigate('JobCard', { jobId: group.jobId })}
    />
  );
}
