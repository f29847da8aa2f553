import type { ReactElement } from 'react';
import { CallButton } from '@/components/locations/call-button';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { openDirections } from '@/platform/directions';

export function PickupActionBar({
  address,
  phone,
}: {
  address: string;
  phone: string | null;
}): ReactElement {
  return (
    <ActionBar>
      <CallButton phone={phone} />
      <Button
        label="Directions"
        icon="navigation"
        isFlexible
        onPress={() => openDirections(address)}
      />
    </ActionBar>
  );
}
