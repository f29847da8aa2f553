import type { JobSummary, Stage } from '@/api/schema.generated';
import { getShortStageLabel } from '@/components/jobs/job-messages';
import { OPEN_STAGES } from '@/constants/stages';

export interface JobGroup {
  id: string;
  title: string;
  jobs: JobSummary[];
  /** Set for the group of a stage. */
  stage?: Stage;
  /** Set for the group of a mechanic. */
  mechanicName?: string;
}

/** Returns a group for every open stage, including empty ones. */
export function groupByStage(jobs: JobSummary[]): JobGroup[] {
  return OPEN_STAGES.map((stage) => ({
    id: stage,
    title: getShortStageLabel(stage),
    stage,
    jobs: jobs.filter((job) => job.stage === stage),
  }));
}

/** Returns the unassigned group, which can be empty, then one group per mechanic by name. */
export function groupByMechanic(jobs: JobSummary[]): JobGroup[] {
  const mechanicIds = new Set(jobs.flatMap((job) => job.mechanicId ?? []));
  const mechanicGroups = [...mechanicIds].map((id) => {
    const mechanicJobs = jobs.filter((job) => job.mechanicId === id);
    const mechanicName = mechanicJobs[0]?.mechanicName ?? '';
    return { id, title: mechanicName, mechanicName, jobs: mechanicJobs };
  });
  return [
    { id: 'unassigned', title: 'Unassigned', jobs: jobs.filter((job) => job.mechanicId === null) },
    ...mechanicGroups.sort((first, second) => first.title.localeCompare(second.title)),
  ];
}
