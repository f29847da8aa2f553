import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, use } from 'react';
import { useCustomerJob } from '@/api/customer-jobs';
import { MessagesButton } from '@/components/customer-job/contact-buttons';
import { CustomerJobView } from '@/components/customer-job/customer-job-view';
import { ShareJobButton } from '@/components/customer-job/share-job-button';
import { CustomerQuoteView } from '@/components/quotes/customer-quote-view';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { LiveStatusContext } from '@/context/account-context';
import { useNotificationReceipt } from '@/hooks/use-read-receipt';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';

export function OwnerJobScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactElement {
  const { jobId } = route.params;
  const access = { id: jobId };
  const navigation = useNavigation();
  const isLive = use(LiveStatusContext);
  const query = useCustomerJob(access);
  const job = query.data;
  useNotificationReceipt(jobId);
  const header = (
    <ScreenHeader
      title={job ? formatVehicleName(job.vehicle) : 'Your repair'}
      subtitle={job && joinDetails(job.number, job.garageName)}
      actions={
        job && (
          <>
            <MessagesButton
              job={job}
              onPress={() => navigation.navigate('OwnerMessages', { jobId })}
            />
            {!job.quote && <ShareJobButton access={access} job={job} />}
          </>
        )
      }
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={query} shape="scene">
        {(loadedJob) =>
          loadedJob.quote ? (
            <CustomerQuoteView access={access} job={loadedJob} quote={loadedJob.quote} />
          ) : (
            <CustomerJobView access={access} job={loadedJob} isLive={isLive} />
          )
        }
      </QueryState>
    </Screen>
  );
}
