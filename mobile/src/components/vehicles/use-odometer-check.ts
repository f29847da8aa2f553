import type { Vehicle } from '@/api/schema.generated';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { formatDistance } from '@/lib/vehicles';

/** A larger increase between two readings usually comes from an extra digit. */
const MAX_EXPECTED_INCREASE = 100_000;

type ConfirmReading = (
  reading: number | null | undefined,
  previousReading: Pick<Vehicle, 'odometer' | 'odometerUnit'> | undefined,
) => Promise<boolean>;

/**
 * Returns a function for a form's `confirmSubmission`. It shows a dialog if `reading` is below
 * or far above `previousReading`, which must have the same unit, and resolves to false if the user
 * cancels.
 */
export function useOdometerCheck(): ConfirmReading {
  const requestConfirmation = useConfirmDialog();
  return async (reading, previousReading) => {
    if (typeof reading !== 'number' || !previousReading?.odometer) {
      return true;
    }
    const { odometer, odometerUnit } = previousReading;
    if (reading >= odometer && reading <= odometer + MAX_EXPECTED_INCREASE) {
      return true;
    }
    const isLower = reading < odometer;
    const readingText = formatDistance(reading, odometerUnit);
    return requestConfirmation({
      title: `Is ${readingText} right?`,
      message: `That is ${isLower ? 'lower' : 'much higher'} than the previous reading, ${formatDistance(odometer, odometerUnit)}. Service reminders depend on it.`,
      confirmLabel: isLower ? 'Use lower reading' : 'Use higher reading',
      cancelLabel: 'Correct it',
    });
  };
}
