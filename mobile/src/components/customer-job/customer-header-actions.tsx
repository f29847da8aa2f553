import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import type { CustomerJob } from '@/api/schema.generated';
import { IconButton } from '@/components/ui/icon-button';
import { ShareJobButton } from './share-job-button';

export function CustomerHeaderActions({
  access,
  job,
}: {
  access: JobAccess;
  job: CustomerJob;
}): ReactElement {
  const navigation = useNavigation();

  function openThread(): void {
    if ('id' in access) {
      navigation.navigate('OwnerMessages', { jobId: access.id });
    } else {
      navigation.navigate('TrackingMessages', access);
    }
  }

  return (
    <>
      <IconButton
        icon="message-circle"
        label="Messages"
        unreadCount={job.unreadMessageCount.customer}
        onPress={openThread}
      />
      <ShareJobButton access={access} job={job} />
    </>
  );
}
