import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { JobSummary } from '@/api/schema.generated';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

interface JobThumbnailProps {
  vehicle: JobSummary['vehicle'];
  /** Identifies the record for screen readers. */
  label: string;
}

export function JobThumbnail({ vehicle, label }: JobThumbnailProps): ReactElement {
  return (
    <View role="img" aria-label={label}>
      <VehicleDrawing vehicle={vehicle} width={useIsNarrowWindow() ? 44 : 60} />
    </View>
  );
}
