import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, use } from 'react';
import { CustomerJobView } from '@/components/customer-job/customer-job-view';
import { LiveStatusContext } from '@/context/account-context';

export function OwnerJobScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactElement {
  const isLive = use(LiveStatusContext);
  return <CustomerJobView access={{ id: route.params.jobId }} isLive={isLive} />;
}
