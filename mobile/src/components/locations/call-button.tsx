import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import { startPhoneCall } from '@/platform/phone-call';

interface CallButtonProps extends Pick<ButtonProps, 'isFlexible'> {
  /** Null renders nothing. */
  phone: string | null;
  label?: string;
}

export function CallButton({
  phone,
  label = 'Call',
  isFlexible,
}: CallButtonProps): ReactElement | null {
  if (phone === null) {
    return null;
  }
  return (
    <Button
      label={label}
      icon="phone"
      variant="secondary"
      isCompact
      isFlexible={isFlexible}
      onPress={() => startPhoneCall(phone)}
    />
  );
}
