import type { JobSummary, Stage } from '@/api/schema.generated';
import { isAssignedTo, isPastPromisedTime } from '@/components/jobs/job-rules';
import type { Option } from '@/components/ui/chips';
import { OPEN_STAGES, STAGE_APPEARANCE } from '@/constants/stages';

/** `by_stage` and `by_mechanic` match every job, and differ only in their grouping. */
export type JobFilter =
  'by_stage' | 'by_mechanic' | 'unassigned' | 'overdue' | 'waiting_for_parts' | 'mine' | Stage;

interface FilterContext {
  now: Date;
  staffId: string | undefined;
  hasColleagues: boolean;
}

const GROUPING_OPTIONS: Option<JobFilter>[] = [
  { value: 'by_stage', label: 'By stage' },
  { value: 'by_mechanic', label: 'By mechanic' },
];

const SUBSET_OPTIONS: Option<JobFilter>[] = [
  { value: 'unassigned', label: 'Unassigned' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'waiting_for_parts', label: 'Waiting for parts' },
  { value: 'mine', label: 'Mine' },
];

const STAFF_FILTERS: JobFilter[] = ['by_mechanic', 'unassigned', 'mine'];

export function filterJobs(
  jobs: JobSummary[],
  filter: JobFilter,
  { now, staffId }: FilterContext,
): JobSummary[] {
  switch (filter) {
    case 'by_stage':
    case 'by_mechanic':
      return jobs;
    case 'unassigned':
      return jobs.filter((job) => job.mechanicId === null);
    case 'overdue':
      return jobs.filter((job) => isPastPromisedTime(job, now));
    case 'waiting_for_parts':
      return jobs.filter((job) => job.isWaitingForParts);
    case 'mine':
      return jobs.filter((job) => isAssignedTo(job, staffId));
    default:
      return jobs.filter((job) => job.stage === filter);
  }
}

/** A stage has an option only while it is the `selectedFilter`. */
export function listFilterOptions(
  jobs: JobSummary[],
  selectedFilter: JobFilter,
  context: FilterContext,
): Option<JobFilter>[] {
  const stageOptions = OPEN_STAGES.filter((stage) => stage === selectedFilter).map((stage) => ({
    value: stage,
    label: STAGE_APPEARANCE[stage].label,
  }));
  const countedOptions = [...stageOptions, ...SUBSET_OPTIONS].map(({ value, label }) => {
    const jobCount = filterJobs(jobs, value, context).length;
    return { value, label: jobCount > 0 ? `${label} ${jobCount}` : label };
  });
  return [...GROUPING_OPTIONS, ...countedOptions].filter(
    ({ value }) => context.hasColleagues || !STAFF_FILTERS.includes(value),
  );
}
