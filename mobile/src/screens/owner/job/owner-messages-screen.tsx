import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCustomerJob } from '@/api/customer-jobs';
import { ThreadView } from '@/components/messages/thread-view';

export function OwnerMessagesScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactElement {
  const access = { id: route.params.jobId };
  const jobQuery = useCustomerJob(access);
  return <ThreadView access={access} jobQuery={jobQuery} title={jobQuery.data?.garageName} />;
}
