import type { ReactElement } from 'react';
import { TabHeader } from '@/components/account/tab-header';
import type { ScreenHeaderProps } from '@/components/ui/screen-header';
import { LocationSwitcher } from './location-switcher';

export function GarageTabHeader(
  props: Pick<ScreenHeaderProps, 'title' | 'segments' | 'isFullWidth' | 'children'>,
): ReactElement {
  return <TabHeader subtitle={<LocationSwitcher />} {...props} />;
}
