import { type ReactNode, useState } from 'react';
import { FieldFrame } from '@/components/form/field-frame';
import { useVisibleLocations } from '@/components/garage/use-garage-locations';
import { Chips } from '@/components/ui/chips';

interface PaymentLocation {
  locationId: string;
  /** For the caller to render. Empty unless several locations are visible. */
  locationField: ReactNode;
}

/** Selects the location whose takings count a payment or refund. */
export function usePaymentLocation(preferredLocationId?: string): PaymentLocation {
  const locations = useVisibleLocations();
  const [selectedId, setSelectedId] = useState(preferredLocationId);
  const locationId = (locations.find(({ id }) => id === selectedId) ?? locations[0])?.id ?? '';
  const options = locations.map(({ id, name }) => ({ value: id, label: name }));
  return {
    locationId,
    locationField: options.length > 1 && (
      <FieldFrame label="Location">
        <Chips
          label="Location"
          options={options}
          value={locationId}
          onChange={setSelectedId}
          isWrapping
        />
      </FieldFrame>
    ),
  };
}
