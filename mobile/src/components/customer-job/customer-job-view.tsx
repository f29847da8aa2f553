import type { ReactElement } from 'react';
import { type JobAccess, useCustomerJob } from '@/api/customer-jobs';
import type { CustomerJob } from '@/api/schema.generated';
import { ReportSection } from '@/components/inspections/report-section';
import { CustomerInvoiceSection } from '@/components/invoices/customer-invoice-section';
import { useGroupSelection } from '@/components/money/use-group-selection';
import { GuestFooter } from '@/components/tracking/guest-footer';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useSession } from '@/context/app-runtime';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { ApprovedWorkCard } from './approved-work-card';
import { CustomerHeaderActions } from './customer-header-actions';
import { CustomerTimeline } from './customer-timeline';
import { EstimateActionBar } from './estimate-action-bar';
import { EstimateSection } from './estimate-section';
import { JobStatusCard } from './job-status-card';
import { PhotosSection } from './photos-section';
import { RatingSection } from './rating-section';
import { VisitDetails } from './visit-details';

interface CustomerJobViewProps {
  access: JobAccess;
  isLive: boolean;
}

function JobContent({
  access,
  isLive,
  job,
}: CustomerJobViewProps & { job: CustomerJob }): ReactElement {
  const { approvedWork, currency, estimates, invoice } = job;
  const estimate = estimates.find(({ status }) => status === 'sent');
  const selection = useGroupSelection(access, estimate);
  return (
    <>
      <ScrollContent>
        <JobStatusCard job={job} isLive={isLive} />
        {job.stage === 'delivered' && <RatingSection access={access} job={job} />}
        {invoice && (
          <CustomerInvoiceSection access={access} invoice={invoice} currency={currency} />
        )}
        {estimate && <EstimateSection job={job} estimate={estimate} selection={selection} />}
        {approvedWork && <ApprovedWorkCard job={job} work={approvedWork} />}
        {job.inspection.sharedAt !== null && <ReportSection findings={job.inspection.findings} />}
        {job.photos.length > 0 && <PhotosSection photos={job.photos} />}
        <CustomerTimeline job={job} />
        <VisitDetails job={job} />
        <GuestFooter />
      </ScrollContent>
      {estimate && (
        <EstimateActionBar
          access={access}
          estimate={estimate}
          currency={currency}
          selection={selection}
        />
      )}
    </>
  );
}

/** The customer's Job detail, shared by the owner's screen and the tracking link. */
export function CustomerJobView({ access, isLive }: CustomerJobViewProps): ReactElement {
  const session = useSession();
  const query = useCustomerJob(access);
  const header = (
    <ScreenHeader
      title={query.data ? formatVehicleName(query.data.vehicle) : 'Your repair'}
      subtitle={query.data && joinDetails(query.data.number, query.data.garageName)}
      actions={query.data && <CustomerHeaderActions access={access} job={query.data} />}
      isRoot={!session}
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={query} shape="cards">
        {(job) => <JobContent access={access} isLive={isLive} job={job} />}
      </QueryState>
    </Screen>
  );
}
