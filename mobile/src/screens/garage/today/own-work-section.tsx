import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { JobSummary } from '@/api/schema.generated';
import { JobFlagBadges } from '@/components/jobs/job-flag-badges';
import { formatJobTime } from '@/components/jobs/job-messages';
import { JobRow } from '@/components/jobs/job-row';
import { isAssignedTo } from '@/components/jobs/job-rules';
import { useOpenJobs } from '@/components/jobs/use-open-jobs';
import { UnreadMessagesBadge } from '@/components/messages/unread-messages-badge';
import { TimerButton } from '@/components/time/timer-button';
import { TimerPanel } from '@/components/time/timer-panel';
import { findRunningTimer } from '@/lib/timer-rules';
import { useTimer } from '@/components/time/use-timer';
import { Card, ListCard } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/context/account-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { joinDetails } from '@/lib/text';
import { formatModelAndPlate } from '@/lib/vehicles';
import { CaptionLines } from '../appointments/caption-lines';
import type { JobFilter } from '../jobs/job-filters';
import { NextStageButton } from './next-stage-button';
import { OtherLocationWork } from './other-location-work';
import { findCurrentJob } from './today-rules';

const MAX_ROW_COUNT = 5;

function CurrentJobCard({ job }: { job: JobSummary }): ReactElement {
  const navigation = useNavigation();
  const drawingWidth = useIsNarrowWindow() ? 52 : 88;
  const statusText = joinDetails(
    STAGE_APPEARANCE[job.stage].label,
    formatJobTime(job, useCurrentTime()),
  );
  return (
    <Card style={styles.card}>
      <ListRow
        title={formatModelAndPlate(job.vehicle)}
        subtitle={<CaptionLines lines={[job.complaint, statusText]} />}
        leading={<VehicleDrawing vehicle={job.vehicle} width={drawingWidth} />}
        onPress={() => navigation.navigate('JobCard', { jobId: job.id })}
      />
      <Column>
        <JobFlagBadges job={job} />
        <UnreadMessagesBadge unreadCount={job.unreadMessageCount.staff} />
        <TimerPanel job={job} />
        <NextStageButton job={job} trailingIcon="arrow-right" />
      </Column>
    </Card>
  );
}

function isJobBlocked({ stage, isWaitingForParts }: JobSummary): boolean {
  return stage === 'awaiting_approval' || (isWaitingForParts && stage !== 'received');
}

function NextJobRow({ job }: { job: JobSummary }): ReactElement {
  const { startTimer } = useTimer(job);
  const buttonProps = {
    job,
    label: 'Start',
    accessibilityLabel: `Start ${job.vehicle.plate}`,
    variant: 'tinted',
    icon: undefined,
    isCompact: true,
  } as const;
  const startButton =
    job.stage === 'received' ? (
      <NextStageButton {...buttonProps} onMoved={startTimer} />
    ) : (
      <TimerButton {...buttonProps} />
    );
  return isJobBlocked(job) ? (
    <JobRow job={job} />
  ) : (
    <JobRow job={job} description={STAGE_APPEARANCE[job.stage].label} control={startButton} />
  );
}

function isOwnWork(job: JobSummary, staffId: string | undefined): boolean {
  return (
    Boolean(findRunningTimer(job, staffId)) || (isAssignedTo(job, staffId) && job.stage !== 'ready')
  );
}

/** Shows the unfinished `jobs` of the signed-in mechanic, after the job with their running timer. */
export function OwnWorkSection({ jobs }: { jobs: JobSummary[] }): ReactElement {
  const navigation = useNavigation();
  const staffId = useCurrentUser().staff?.id;
  const timedJob = jobs.find((job) => findRunningTimer(job, staffId));
  const ownJobs = jobs.filter((job) => isOwnWork(job, staffId));
  const locationId = useSelectedLocation()?.id;
  const { data: allJobs = [] } = useOpenJobs(undefined);
  const otherLocationJobs = allJobs.filter(
    (job) => job.locationId !== locationId && isOwnWork(job, staffId),
  );
  const [lastTimedJobId, setLastTimedJobId] = useState(timedJob?.id);
  if (timedJob && timedJob.id !== lastTimedJobId) {
    setLastTimedJobId(timedJob.id);
  }
  // A stopped job stays current, so that the same button restarts its timer.
  const stoppedJob = ownJobs.find((job) => job.id === lastTimedJobId && !isJobBlocked(job));
  const currentJob = timedJob ?? stoppedJob ?? findCurrentJob(ownJobs);
  const nextJobs = ownJobs.filter((job) => job !== currentJob);

  function openJobs(filter: JobFilter): void {
    navigation.navigate('GarageTabs', { screen: 'Jobs', params: { filter } });
  }

  if (ownJobs.length === 0 && otherLocationJobs.length === 0) {
    return (
      <ListCard>
        <ListRow
          title="No work waiting for you"
          subtitle="Pick up a job that has no mechanic."
          leading={<IconTile icon="user-gear" />}
          onPress={() => openJobs('unassigned')}
        />
      </ListCard>
    );
  }
  const listAction = { label: 'See all', onPress: () => openJobs('mine') };
  return (
    <>
      {currentJob && <CurrentJobCard key={currentJob.id} job={currentJob} />}
      {nextJobs.length > 0 && (
        <Section
          title="Your next jobs"
          action={nextJobs.length > MAX_ROW_COUNT ? listAction : undefined}
        >
          <ListCard>
            {nextJobs.slice(0, MAX_ROW_COUNT).map((job) => (
              <NextJobRow key={job.id} job={job} />
            ))}
          </ListCard>
        </Section>
      )}
      <OtherLocationWork jobs={otherLocationJobs} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: 0 },
});
