import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useJob } from '@/api/jobs';
import { ThreadView } from '@/components/messages/thread-view';

export function JobMessagesScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactElement {
  const access = { id: route.params.jobId, isStaff: true };
  const jobQuery = useJob(access.id);
  return <ThreadView access={access} jobQuery={jobQuery} title={jobQuery.data?.customerName} />;
}
