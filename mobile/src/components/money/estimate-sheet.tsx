import type { ReactElement } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import { useEstimateVersion } from '@/api/estimate-versions';
import type { CustomerJob, EstimateSummary, Job } from '@/api/schema.generated';
import { BottomSheet, type BottomSheetProps } from '@/components/ui/bottom-sheet';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { WorkBreakdown } from './work-breakdown';

interface EstimateSheetProps extends Omit<BottomSheetProps, 'children'> {
  job: Job | CustomerJob;
  estimate: EstimateSummary;
  /** Absent for staff. */
  access?: JobAccess;
}

/** A read-only estimate version. Lines excluded from the approval are struck through. */
export function EstimateSheet({
  job,
  estimate,
  access,
  ...sheetProps
}: EstimateSheetProps): ReactElement {
  const query = useEstimateVersion(job, estimate.version, access);
  return (
    <BottomSheet {...sheetProps}>
      {estimate.note !== null && <Text>{estimate.note}</Text>}
      <QueryState query={query} shape="cards" isInline>
        {({ items: [work] }) => work && <WorkBreakdown work={work} currency={job.currency} />}
      </QueryState>
    </BottomSheet>
  );
}
