import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCustomerJob } from '@/api/customer-jobs';
import { useLiveUpdates } from '@/api/use-live-updates';
import { CallIconButton, MessagesButton } from '@/components/customer-job/contact-buttons';
import { CustomerJobView } from '@/components/customer-job/customer-job-view';
import { formatHeadline } from '@/components/customer-job/job-messages';
import { GarageLogo } from '@/components/locations/garage-logo';
import { CustomerQuoteView } from '@/components/quotes/customer-quote-view';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { joinDetails } from '@/lib/text';
import { isLinkError, LinkErrorScreen } from './link-error-screen';
import { useIsRootPage } from './use-is-root-page';
import { usePageTitle } from './use-page-title';

export function TrackingScreen({ route }: StaticScreenProps<{ token: string }>): ReactElement {
  const { token } = route.params;
  const navigation = useNavigation();
  const isRootPage = useIsRootPage();
  const query = useCustomerJob({ token });
  const isLive = useLiveUpdates('trackingToken', token);
  const hasLinkError = isLinkError(query.error);
  const job = hasLinkError ? undefined : query.data;
  usePageTitle(job && joinDetails(job.quote ? 'Your quote' : formatHeadline(job), job.garageName));
  if (hasLinkError) {
    return <LinkErrorScreen error={query.error} sender="the garage" />;
  }
  const header = (
    <ScreenHeader
      title={job?.garageName ?? 'Your repair'}
      subtitle={job && joinDetails(job.number, job.vehicle.plate)}
      leading={job && <GarageLogo name={job.garageName} logo={job.garageLogo} />}
      actions={
        job && (
          <>
            <MessagesButton
              job={job}
              onPress={() => navigation.navigate('TrackingMessages', { token })}
            />
            <CallIconButton phone={job.locationPhone} />
          </>
        )
      }
      isRoot={isRootPage}
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={query} shape="scene">
        {(loadedJob) =>
          loadedJob.quote ? (
            <CustomerQuoteView access={{ token }} job={loadedJob} quote={loadedJob.quote} />
          ) : (
            <CustomerJobView access={{ token }} job={loadedJob} isLive={isLive} />
          )
        }
      </QueryState>
    </Screen>
  );
}
