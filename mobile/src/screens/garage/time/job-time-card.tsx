import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Job } from '@/api/schema.generated';
import { isAssignedTo } from '@/components/jobs/job-rules';
import { formatPreciseDuration } from '@/components/time/time-messages';
import { TimerButton } from '@/components/time/timer-button';
import { useJobTime } from '@/components/time/use-job-time';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { useCurrentUser } from '@/context/account-context';
import { useIsWideWindow } from '@/hooks/use-is-wide-window';

export function JobTimeCard({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const { seconds, caption, statusColor } = useJobTime(job);
  const hasTime = seconds > 0 || job.runningTimers.length > 0;
  const isColleagueTimerRunning = job.runningTimers.length > 0 && statusColor === undefined;
  const subtitle = isColleagueTimerRunning ? `${caption}\nA colleague’s timer is on` : caption;
  return (
    <ListCard>
      <ListRow
        title={hasTime ? formatPreciseDuration(seconds) : 'Time'}
        subtitle={hasTime ? subtitle : 'Nothing counted yet'}
        leading={<IconTile icon="stopwatch" color={statusColor} />}
        control={job.isOpen && <TimerButton job={job} isCompact />}
        onPress={() => navigation.navigate('JobTime', { jobId: job.id })}
      />
    </ListCard>
  );
}

/** Repeats the card of Details for the staff who work on `job`. A wide window shows both segments. */
export function WorkTimeCard({ job }: { job: Job }): ReactElement | null {
  const { staff } = useCurrentUser();
  const isWide = useIsWideWindow();
  const isRelevant =
    staff?.role === 'mechanic' ||
    isAssignedTo(job, staff?.id) ||
    job.runningTimers.length > 0 ||
    job.clockedSeconds > 0;
  return job.isOpen && isRelevant && !isWide ? <JobTimeCard job={job} /> : null;
}
