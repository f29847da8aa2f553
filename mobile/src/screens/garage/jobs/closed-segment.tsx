import { type ReactElement, useState } from 'react';
import { useJobs } from '@/api/jobs';
import type { Stage } from '@/api/schema.generated';
import { JobRow } from '@/components/jobs/job-row';
import { Chips, type Option } from '@/components/ui/chips';
import { PagedList } from '@/components/ui/paged-list';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { localizeSpelling } from '@/lib/spelling';

const STAGE_OPTIONS: Option<Stage | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'delivered', label: STAGE_APPEARANCE.delivered.label },
  { value: 'cancelled', label: STAGE_APPEARANCE.cancelled.label },
];

export function ClosedSegment(): ReactElement {
  const [stage, setStage] = useState<Stage>();
  const query = useJobs({ locationId: useSelectedLocation()?.id, isOpen: 'false', stage });
  return (
    <PagedList
      query={query}
      isDivided
      isFiltered={stage !== undefined}
      toolbar={
        <Chips
          label="Filter closed jobs"
          options={STAGE_OPTIONS}
          value={stage}
          onChange={setStage}
        />
      }
      emptyState={{
        drawing: <VehicleDrawing width={180} />,
        title: localizeSpelling(`No ${stage ?? 'closed'} jobs`),
        message: localizeSpelling('A job moves here once it is delivered or cancelled.'),
      }}
      renderItem={(job) => <JobRow job={job} description={job.customerName} />}
    />
  );
}
