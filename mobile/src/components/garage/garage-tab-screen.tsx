import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { FloatingButton, type FloatingButtonProps } from '@/components/ui/floating-button';
import { Screen } from '@/components/ui/screen';
import type { ScreenHeaderProps } from '@/components/ui/screen-header';
import { useIsWideWindow } from '@/hooks/use-is-wide-window';
import { GarageTabHeader } from './garage-tab-header';

interface GarageTabScreenProps extends Pick<ScreenHeaderProps, 'title' | 'segments'> {
  /** Adds a record: a floating button on a phone, and a header button in a wide window. */
  addAction?: FloatingButtonProps;
  children: ReactNode;
}

export function GarageTabScreen({
  addAction,
  children,
  ...headerProps
}: GarageTabScreenProps): ReactElement {
  const isWide = useIsWideWindow();
  const headerButton = addAction && <Button icon="plus" {...addAction} />;
  return (
    <Screen
      header={<GarageTabHeader wideActions={headerButton} {...headerProps} />}
      isFullWidth={isWide}
      floatingButton={!isWide && addAction && <FloatingButton {...addAction} />}
    >
      {children}
    </Screen>
  );
}
