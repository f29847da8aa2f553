import type { ReactElement } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import type { CustomerJob, Estimate } from '@/api/schema.generated';
import { DocumentActions } from '@/components/documents/document-actions';
import { getEstimateDocument } from '@/components/documents/estimate-document';
import type { GroupSelectionState } from '@/components/money/use-group-selection';
import { WorkBreakdown } from '@/components/money/work-breakdown';
import { isExtraWork } from '@/components/money/work-rules';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';

interface EstimateSectionProps {
  access: JobAccess;
  job: CustomerJob;
  estimate: Estimate;
  selection: GroupSelectionState;
}

/** The version that awaits the customer's answer. */
export function EstimateSection({
  access,
  job,
  estimate,
  selection,
}: EstimateSectionProps): ReactElement {
  const hasOptionalWork = estimate.groups.some((group) => group.isOptional);
  const noun = job.quote ? 'quote' : 'estimate';
  return (
    <Section
      title={isExtraWork(estimate.lines) ? `Your updated ${noun}` : `Your ${noun}`}
      subtitle={hasOptionalWork ? 'Deselect any optional work that you don’t want.' : undefined}
    >
      {estimate.note !== null && (
        <ListCard>
          <ListRow
            title="From the garage"
            subtitle={estimate.note}
            leading={<IconTile icon="comment" color={colors.violet} />}
          />
        </ListCard>
      )}
      <WorkBreakdown
        work={estimate}
        currency={job.currency}
        findings={job.inspection.findings}
        selection={selection}
      />
      <DocumentActions document={getEstimateDocument(estimate, job)} access={access} />
    </Section>
  );
}
