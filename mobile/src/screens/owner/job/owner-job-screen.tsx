import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, use } from 'react';
import { CustomerJobView } from '@/components/customer-job/customer-job-view';
import { LiveStatusContext } from '@/context/account-context';
import { useNotificationReceipt } from '@/hooks/use-read-receipt';

export function OwnerJobScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactElement {
  const { jobId } = route.params;
  const isLive = use(LiveStatusContext);
  useNotificationReceipt(jobId);
  return <CustomerJobView access={{ id: jobId }} isLive={isLive} />;
}
