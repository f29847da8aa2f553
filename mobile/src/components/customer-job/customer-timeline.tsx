import { type ReactElement, useState } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import type { CustomerJob, EstimateStatus } from '@/api/schema.generated';
import { DocumentActions } from '@/components/documents/document-actions';
import { getEstimateDocument } from '@/components/documents/estimate-document';
import { EstimateSheet } from '@/components/money/estimate-sheet';
import { formatDateAtTime } from '@/lib/dates';
import { listJobEvents } from './job-events';
import { JobTimeline } from './job-timeline';

const TITLE_BY_STATUS: Record<EstimateStatus, string> = {
  sent: 'Current estimate',
  approved: 'Estimate you approved',
  declined: 'Estimate you declined',
  superseded: 'Earlier estimate',
  withdrawn: 'Withdrawn estimate',
};

/** The job's timeline, whose estimate events open their version. */
export function CustomerTimeline({
  access,
  job,
}: {
  access: JobAccess;
  job: CustomerJob;
}): ReactElement {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const estimate = job.estimateSummaries.find(({ id }) => id === selectedId);
  return (
    <>
      <JobTimeline events={listJobEvents(job, setSelectedId)} timeZone={job.timeZone} />
      {estimate && (
        <EstimateSheet
          title={TITLE_BY_STATUS[estimate.status]}
          subtitle={formatDateAtTime(estimate.respondedAt ?? estimate.sentAt, job.timeZone)}
          estimate={estimate}
          job={job}
          access={access}
          footer={<DocumentActions document={getEstimateDocument(estimate, job)} access={access} />}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
