import type { JobCounts, Stage } from '@/api/schema.generated';
import type { ListFilter } from '@/api/use-api-query';
import type { Option } from '@/components/ui/chips';
import { PROGRESS_STAGES, STAGE_APPEARANCE } from '@/constants/stages';

export type JobFilter = 'open' | 'mine' | Stage;

function createOption(value: JobFilter, label: string, jobCount?: number): Option<JobFilter> {
  return { value, label: jobCount ? `${label} ${jobCount}` : label };
}

export function listFilterOptions(counts: JobCounts | undefined): Option<JobFilter>[] {
  const stageOptions = [...PROGRESS_STAGES, 'cancelled' as const].map((stage) => {
    const jobCount = counts?.stages.find((entry) => entry.stage === stage)?.jobCount;
    return createOption(stage, STAGE_APPEARANCE[stage].label, jobCount);
  });
  return [
    createOption('open', 'Open', counts?.openCount),
    createOption('mine', 'Mine', counts?.assignedCount),
    ...stageOptions,
  ];
}

export function getFilterQuery(
  filter: JobFilter,
  staffId: string | undefined,
): ListFilter<'listJobs'> {
  switch (filter) {
    case 'open':
      return { isOpen: 'true' };
    case 'mine':
      return { isOpen: 'true', mechanicId: staffId };
    default:
      return { stage: filter };
  }
}
