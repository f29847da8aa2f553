import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useJobActivity } from '@/api/job-activity';
import { useJob } from '@/api/jobs';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { InspectionTab } from '../inspection/inspection-tab';
import { PaymentSheet } from '../invoices/payment-sheet';
import { useInvoiceCreation } from '../invoices/use-invoice-creation';
import { ActivityTab } from './activity-tab';
import { DetailsTab } from './details-tab';
import { JobActionBar } from './job-action-bar';
import { JobHeaderActions } from './job-header-actions';
import { JobSummaryCard } from './job-summary-card';
import { JobTabBar, type JobTabName } from './job-tab-bar';
import { PhotosTab } from './photos-tab';
import { WorkTab } from './work-tab';

export function JobCardScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactElement {
  const query = useJob(route.params.jobId);
  // Caches the notes with the card, so that they are readable offline.
  useJobActivity(route.params.jobId);
  const [tabName, setTabName] = useState<JobTabName>('work');
  // The screen owns these sheets, because a change to the job can unmount their buttons.
  const [paymentInvoiceId, setPaymentInvoiceId] = useState<string>();
  const { startInvoice, reviewSheet } = useInvoiceCreation(route.params.jobId);
  const billingHandlers = {
    onCreateInvoice: () => startInvoice(query.data?.totals.total),
    onRecordPayment: () => setPaymentInvoiceId(query.data?.invoice?.id),
  };

  const header = (
    <ScreenHeader
      title={query.data?.number ?? 'Job card'}
      subtitle={query.data?.customerName}
      actions={query.data && <JobHeaderActions job={query.data} />}
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={query} shape="cards">
        {(job) => (
          <>
            <ScrollContent>
              <JobSummaryCard job={job} />
              <JobTabBar jobId={job.id} value={tabName} onChange={setTabName} />
              {tabName === 'work' && <WorkTab job={job} {...billingHandlers} />}
              {tabName === 'inspection' && <InspectionTab job={job} />}
              {tabName === 'photos' && <PhotosTab job={job} />}
              {tabName === 'details' && <DetailsTab job={job} />}
              {tabName === 'activity' && <ActivityTab job={job} />}
            </ScrollContent>
            <JobActionBar job={job} {...billingHandlers} onRevised={() => setTabName('work')} />
            {reviewSheet}
            {job.invoice && job.invoice.id === paymentInvoiceId && (
              <PaymentSheet
                invoice={{ ...job.invoice, currency: job.currency }}
                kind="payment"
                onClose={() => setPaymentInvoiceId(undefined)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
