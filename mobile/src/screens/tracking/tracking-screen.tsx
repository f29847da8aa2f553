import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLiveUpdates } from '@/api/use-live-updates';
import { CustomerJobView } from '@/components/customer-job/customer-job-view';

export function TrackingScreen({ route }: StaticScreenProps<{ token: string }>): ReactElement {
  const { token } = route.params;
  const isLive = useLiveUpdates('trackingToken', token);
  return <CustomerJobView access={{ token }} isLive={isLive} />;
}
