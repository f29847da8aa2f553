import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { JobSummary } from '@/api/schema.generated';
import { AssignMechanicSheet } from '@/components/jobs/assign-mechanic-sheet';
import { Chips } from '@/components/ui/chips';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateMessage } from '@/components/ui/state-message';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { colors, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/context/account-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useHasColleagues } from '@/hooks/use-has-colleagues';
import { useIsWideWindow } from '@/hooks/use-is-wide-window';
import { GroupedJobList } from './grouped-job-list';
import { JobBoard } from './job-board';
import { filterJobs, type JobFilter, listFilterOptions } from './job-filters';
import { groupByMechanic, groupByStage } from './job-groups';

const EMPTY_TITLES: Partial<Record<JobFilter, string>> = {
  unassigned: 'Every job has a mechanic',
  overdue: 'Nothing is overdue',
  waiting_for_parts: 'No job is waiting for parts',
  mine: 'Nothing assigned to you',
};

interface WorkshopSegmentProps {
  jobs: JobSummary[];
  filter: JobFilter;
  onFilterChange: (filter: JobFilter) => void;
}

export function WorkshopSegment({
  jobs,
  filter,
  onFilterChange,
}: WorkshopSegmentProps): ReactElement {
  const isWide = useIsWideWindow();
  const hasColleagues = useHasColleagues();
  const context = { now: useCurrentTime(), staffId: useCurrentUser().staff?.id, hasColleagues };
  // The sheet is outside its row, which unmounts when the job changes its group.
  const [sheetJobId, setSheetJobId] = useState<string>();
  const sheetJob = jobs.find((job) => job.id === sheetJobId);
  const visibleJobs = filterJobs(jobs, filter, context);
  const JobGroups = isWide ? JobBoard : GroupedJobList;

  if (jobs.length === 0) {
    return (
      <ScrollContent>
        <StateMessage
          drawing={<VehicleDrawing width={180} />}
          title="No open jobs"
          message="Tap New job when a vehicle comes in."
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <View style={styles.toolbar}>
        {/* A mouse cannot drag the chips horizontally, so they wrap in a wide window. */}
        <Chips
          label="Filter jobs"
          options={listFilterOptions(jobs, filter, context)}
          value={filter}
          onChange={onFilterChange}
          isWrapping={isWide}
        />
      </View>
      {visibleJobs.length > 0 ? (
        <JobGroups
          key={filter}
          groups={
            filter === 'by_mechanic' ? groupByMechanic(visibleJobs) : groupByStage(visibleJobs)
          }
          onAssign={hasColleagues ? (job) => setSheetJobId(job.id) : undefined}
        />
      ) : (
        <ScrollContent>
          <StateMessage
            icon="filter"
            color={colors.textMuted}
            title={EMPTY_TITLES[filter] ?? 'No jobs at this stage'}
            message="The other open jobs are hidden by this filter."
            action={{
              label: 'Show all jobs',
              variant: 'secondary',
              onPress: () => onFilterChange('by_stage'),
            }}
          />
        </ScrollContent>
      )}
      {sheetJob && <AssignMechanicSheet job={sheetJob} onClose={() => setSheetJobId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
