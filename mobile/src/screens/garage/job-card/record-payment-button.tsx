import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';

export function RecordPaymentButton(props: Pick<ButtonProps, 'variant' | 'onPress'>): ReactElement {
  return (
    <Button
      {...props}
      label="Record payment"
      icon="credit-card"
      isCompact={props.variant !== 'primary'}
      isFlexible
    />
  );
}
