import { type ReactElement, useState } from 'react';
import { useReviseEstimate } from '@/api/estimates';
import type { EstimateSummary, Job } from '@/api/schema.generated';
import { DocumentActions } from '@/components/documents/document-actions';
import { getEstimateDocument } from '@/components/documents/estimate-document';
import { EstimateSheet } from '@/components/money/estimate-sheet';
import { getEstimateNoun } from '@/components/quotes/quote-messages';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDayAndTime } from '@/lib/dates';
import { formatCount, joinDetails } from '@/lib/text';
import {
  ESTIMATE_APPEARANCE,
  formatEstimateStatus,
  formatEstimateTitle,
} from './estimate-messages';

/** A press shows the version's lines as they were sent, and marks the declined ones. */
function EstimateVersionRow({
  job,
  estimate,
}: {
  job: Job;
  estimate: EstimateSummary;
}): ReactElement {
  const now = useCurrentTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = formatEstimateTitle(estimate, job);
  const subtitle = joinDetails(
    formatEstimateStatus(estimate, job.currency),
    formatDayAndTime(estimate.respondedAt ?? estimate.sentAt, job.timeZone, now),
  );
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile {...ESTIMATE_APPEARANCE[estimate.status]} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <EstimateSheet
          title={title}
          subtitle={subtitle}
          estimate={estimate}
          job={job}
          footer={
            <DocumentActions
              document={getEstimateDocument(estimate, job)}
              customerId={job.customerId}
            />
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function EstimateHistory({
  job,
  hasReviseAction,
}: {
  job: Job;
  hasReviseAction: boolean;
}): ReactElement {
  const reviseEstimate = useReviseEstimate(job.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEstimates = job.estimateSummaries.slice(0, isExpanded ? undefined : 1);
  const hiddenCount = job.estimateSummaries.length - visibleEstimates.length;
  return (
    <Section
      title={job.quote ? 'Versions' : 'Estimates'}
      action={
        hasReviseAction
          ? { label: `Revise ${getEstimateNoun(job)}`, onPress: reviseEstimate }
          : undefined
      }
    >
      <ListCard>
        {visibleEstimates.map((estimate) => (
          <EstimateVersionRow key={estimate.id} job={job} estimate={estimate} />
        ))}
      </ListCard>
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'earlier version')}`}
          variant="link"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
