import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { hasErrorCode } from '@/api/api-error';
import { useJobActivity } from '@/api/job-activity';
import { useJob } from '@/api/jobs';
import { ActionBar } from '@/components/ui/action-bar';
import { Column, Row } from '@/components/ui/layout';
import { LoadingSkeleton } from '@/components/ui/loading-skeleton';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useIsWideWindow } from '@/hooks/use-is-wide-window';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { InspectionActionBar } from '../inspection/inspection-action-bar';
import { InspectionTab } from '../inspection/inspection-tab';
import { PaymentSheet } from '../invoices/payment-sheet';
import { useInvoiceCreation } from '../invoices/use-invoice-creation';
import { QuoteHeaderActions } from '../quotes/quote-header-actions';
import { QuoteStatusRow } from '../quotes/quote-status-row';
import { ActivityTab } from './activity-tab';
import { AddNoteButton } from './add-note-button';
import { DetailsTab } from './details-tab';
import { JobHeaderActions } from './job-header-actions';
import { JobSidePanel } from './job-side-panel';
import { JobStatus } from './job-status';
import { isSidePanelTab, type JobTabName, JobTabs } from './job-tabs';
import { PhotosActionBar } from './photos-action-bar';
import { PhotosTab } from './photos-tab';
import { WorkActionBar } from './work-action-bar';
import { WorkTab } from './work-tab';

export function JobCardScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactElement {
  const query = useJob(route.params.jobId);
  // Caches the notes with the card, so that they are readable offline.
  useJobActivity(route.params.jobId);
  const isWide = useIsWideWindow();
  const [selectedTabName, setSelectedTabName] = useState<JobTabName>('work');
  const tabName = isWide && isSidePanelTab(selectedTabName) ? 'work' : selectedTabName;
  // The header responds to a tap at once, and the content follows in an interruptible render.
  const contentTabName = useDeferredValue<JobTabName | null>(tabName, null);
  // The screen owns these sheets, because a change to the job can unmount their buttons.
  const [paymentInvoiceId, setPaymentInvoiceId] = useState<string>();
  const invoiceOnly = useInvoiceCreation(route.params.jobId);
  const invoiceWithPayment = useInvoiceCreation(route.params.jobId, ({ id, balance }) => {
    if (balance > 0) {
      setPaymentInvoiceId(id);
    }
  });
  const billingHandlers = {
    onCreateInvoice: () => invoiceOnly.startInvoice(query.data?.totals.total),
    onInvoiceAndCollect: () => invoiceWithPayment.startInvoice(query.data?.totals.total),
    onRecordPayment: () => setPaymentInvoiceId(query.data?.invoice?.id),
  };

  // The cache keeps the data of a job to which access was lost.
  const headerJob = hasErrorCode(query.error, 'NOT_FOUND', 'FORBIDDEN') ? undefined : query.data;
  const header = headerJob ? (
    <ScreenHeader
      title={formatVehicleName(headerJob.vehicle)}
      subtitle={joinDetails(headerJob.number, headerJob.customerName)}
      actions={
        headerJob.quote ? (
          <QuoteHeaderActions job={headerJob} quote={headerJob.quote} />
        ) : (
          <JobHeaderActions job={headerJob} />
        )
      }
      segments={
        // Work is the only segment of a quote in a wide window.
        !(isWide && headerJob.quote) && (
          <JobTabs
            jobId={headerJob.id}
            isQuote={Boolean(headerJob.quote)}
            value={tabName}
            onChange={setSelectedTabName}
          />
        )
      }
      isFullWidth={isWide}
    >
      {headerJob.quote ? (
        <QuoteStatusRow job={headerJob} quote={headerJob.quote} />
      ) : (
        <JobStatus job={headerJob} />
      )}
    </ScreenHeader>
  ) : (
    <ScreenHeader title="Job card" isFullWidth={isWide} />
  );
  return (
    <Screen header={header} isFullWidth={isWide}>
      <QueryState query={query} shape="cards">
        {(job) => (
          <>
            <Row gap="none" align="stretch" isFlexible>
              <Column gap="none" isFlexible>
                {contentTabName === 'work' ? (
                  <WorkTab job={job} {...billingHandlers} />
                ) : (
                  <ScrollContent key={contentTabName}>
                    {contentTabName === null && <LoadingSkeleton shape="cards" isInline />}
                    {contentTabName === 'inspection' && <InspectionTab job={job} />}
                    {contentTabName === 'photos' && <PhotosTab job={job} />}
                    {contentTabName === 'details' && <DetailsTab job={job} />}
                    {contentTabName === 'activity' && <ActivityTab job={job} />}
                  </ScrollContent>
                )}
                {contentTabName === 'work' && <WorkActionBar job={job} {...billingHandlers} />}
                {contentTabName === 'inspection' && <InspectionActionBar job={job} />}
                {contentTabName === 'photos' && <PhotosActionBar job={job} />}
                {contentTabName === 'activity' && (
                  <ActionBar>
                    <AddNoteButton job={job} />
                  </ActionBar>
                )}
              </Column>
              {isWide && <JobSidePanel job={job} />}
            </Row>
            {invoiceOnly.reviewSheet}
            {invoiceWithPayment.reviewSheet}
            {job.invoice && job.invoice.id === paymentInvoiceId && (
              <PaymentSheet
                invoice={{ ...job.invoice, currency: job.currency }}
                onClose={() => setPaymentInvoiceId(undefined)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
