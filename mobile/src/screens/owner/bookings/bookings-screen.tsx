import type { ReactElement } from 'react';
import { TabHeader } from '@/components/account/tab-header';

export function BookingsScreen(): ReactElement {
  return <TabHeader title="Bookings" />;
}
