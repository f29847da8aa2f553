import type { ReactElement } from 'react';
import { TabHeader } from '@/components/account/tab-header';

export function GaragesScreen(): ReactElement {
  return <TabHeader title="Garages" />;
}
