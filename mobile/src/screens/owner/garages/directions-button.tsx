import type { ReactElement } from 'react';
import type { DirectoryLocation } from '@/api/schema.generated';
import { Button, type ButtonProps } from '@/components/ui/button';
import { openDirections } from '@/platform/directions';
import { formatAddress } from './directory-messages';

interface DirectionsButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact'> {
  location: DirectoryLocation;
}

export function DirectionsButton({
  location,
  ...buttonProps
}: DirectionsButtonProps): ReactElement {
  return (
    <Button
      label="Directions"
      icon="navigation"
      {...buttonProps}
      isFlexible
      onPress={() => openDirections(formatAddress(location))}
    />
  );
}
