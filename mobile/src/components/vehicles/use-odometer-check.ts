import type { Vehicle } from '@/api/schema.generated';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { formatDistance } from '@/lib/vehicles';

type ConfirmReading = (
  reading: number | null | undefined,
  previousReading: Pick<Vehicle, 'odometer' | 'odometerUnit'> | undefined,
) => Promise<boolean>;

/**
 * Returns a function for a form's `confirmSubmission`. It shows a dialog if `reading` is below
 * `previousReading`, which must have the same unit, and resolves to false if the user cancels.
 */
export function useOdometerCheck(): ConfirmReading {
  const requestConfirmation = useConfirmDialog();
  return async (reading, previousReading) => {
    if (
      typeof reading !== 'number' ||
      !previousReading?.odometer ||
      reading >= previousReading.odometer
    ) {
      return true;
    }
    const { odometer, odometerUnit } = previousReading;
    const readingText = formatDistance(reading, odometerUnit);
    return requestConfirmation({
      title: `Is ${readingText} right?`,
      message: `That is lower than the previous reading, ${formatDistance(odometer, odometerUnit)}. Service reminders depend on it.`,
      confirmLabel: 'Use lower reading',
      cancelLabel: 'Correct it',
    });
  };
}
