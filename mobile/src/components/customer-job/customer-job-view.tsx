import type { ReactElement } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import type { CustomerJob } from '@/api/schema.generated';
import { ReportSection } from '@/components/inspections/report-section';
import { AmountDueCard } from '@/components/invoices/amount-due-card';
import { useGroupSelection } from '@/components/money/use-group-selection';
import { GuestFooter } from '@/components/tracking/guest-footer';
import { ScrollContent } from '@/components/ui/scroll-content';
import { ApprovedWorkCard } from './approved-work-card';
import { CustomerTimeline } from './customer-timeline';
import { DeliverySummary } from './delivery-summary';
import { DepositCard } from './deposit-card';
import { EstimateActionBar } from './estimate-action-bar';
import { EstimateSection } from './estimate-section';
import { JobStatusCard } from './job-status-card';
import { PhotosSection } from './photos-section';
import { PickupActionBar } from './pickup-action-bar';
import { VisitDetails } from './visit-details';

interface CustomerJobViewProps {
  access: JobAccess;
  job: CustomerJob;
  isLive: boolean;
}

/** The body of the customer's Job detail, shared by the owner's screen and the tracking link. */
export function CustomerJobView({ access, job, isLive }: CustomerJobViewProps): ReactElement {
  const { approvedWork, currency, estimates, inspection, stage } = job;
  const estimate = estimates.find(({ status }) => status === 'sent');
  const selection = useGroupSelection(access, estimate);
  // The tracking link has its Call button in the header.
  const phone = 'id' in access ? job.locationPhone : null;
  return (
    <>
      <ScrollContent>
        <JobStatusCard job={job} phone={phone} isLive={isLive} />
        {estimate && (
          <EstimateSection access={access} job={job} estimate={estimate} selection={selection} />
        )}
        <AmountDueCard access={access} job={job} />
        <DepositCard job={job} />
        {stage === 'delivered' ? (
          <DeliverySummary access={access} job={job} />
        ) : (
          approvedWork && <ApprovedWorkCard job={job} work={approvedWork} />
        )}
        {inspection.sharedAt !== null && <ReportSection findings={inspection.findings} />}
        {job.photos.length > 0 && <PhotosSection photos={job.photos} />}
        <CustomerTimeline access={access} job={job} />
        <VisitDetails access={access} job={job} />
        <GuestFooter />
      </ScrollContent>
      {estimate ? (
        <EstimateActionBar
          access={access}
          estimate={estimate}
          currency={currency}
          selection={selection}
        />
      ) : (
        stage === 'ready' && <PickupActionBar address={job.directionsAddress} phone={phone} />
      )}
    </>
  );
}
