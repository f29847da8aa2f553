import type { JobCounts, Stage } from '@/api/schema.generated';
import type { ListFilter } from '@/api/use-api-query';
import type { Option } from '@/components/ui/chips';
import type { StateMessageProps } from '@/components/ui/state-message';
import { PROGRESS_STAGES, STAGE_APPEARANCE } from '@/constants/stages';

export type JobFilter = 'open' | 'mine' | Stage;

export function getStageJobCount(counts: JobCounts, stage: Stage): number {
  return counts.stages.find((entry) => entry.stage === stage)?.jobCount ?? 0;
}

function createOption(value: JobFilter, label: string, jobCount?: number): Option<JobFilter> {
  return { value, label: jobCount ? `${label} ${jobCount}` : label };
}

export function listFilterOptions(counts: JobCounts | undefined): Option<JobFilter>[] {
  const stageOptions = [...PROGRESS_STAGES, 'cancelled' as const].map((stage) =>
    createOption(stage, STAGE_APPEARANCE[stage].label, counts && getStageJobCount(counts, stage)),
  );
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

export function getEmptyState(filter: JobFilter): StateMessageProps {
  switch (filter) {
    case 'open':
      return {
        icon: 'wrench',
        title: 'No open jobs',
        message: 'Open a job card when a vehicle comes in.',
      };
    case 'mine':
      return {
        icon: 'user-gear',
        title: 'Nothing assigned to you',
        message: 'Pick a job under Open and choose yourself as its mechanic.',
      };
    default:
      return {
        icon: 'filter',
        title: 'No jobs at this stage',
        message: 'Choose another stage above.',
      };
  }
}
