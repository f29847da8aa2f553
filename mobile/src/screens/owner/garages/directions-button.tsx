import type { ReactElement } from 'react';
import type { DirectoryLocation } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { openDirections } from '@/platform/directions';
import { formatAddress } from './directory-messages';

export function DirectionsButton({ location }: { location: DirectoryLocation }): ReactElement {
  return (
    <Button
      label="Directions"
      icon="navigation"
      variant="secondary"
      isCompact
      isFlexible
      onPress={() => openDirections(formatAddress(location))}
    />
  );
}
