import { useIsFocused } from '@react-navigation/native';
import type { JobSummary } from '@/api/schema.generated';
import { colors } from '@/constants/theme';
import { useCurrentUser } from '@/context/account-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatHourCount } from './time-messages';
import { findRunningTimer, getTimerSeconds, isOvernightTimer } from '@/lib/timer-rules';

const TICK_INTERVAL_MS = 1000;

interface JobTime {
  /** The counted time of all staff, including their running timers. */
  seconds: number;
  caption: string;
  /** Undefined unless the user's own timer runs. */
  statusColor: string | undefined;
  isOvernight: boolean;
}

export function useJobTime(job: JobSummary): JobTime {
  const isTicking = useIsFocused() && job.runningTimers.length > 0;
  const now = useCurrentTime(isTicking ? TICK_INTERVAL_MS : undefined);
  const ownTimer = findRunningTimer(job, useCurrentUser().staff?.id);
  const seconds = job.runningTimers
    .filter((timer) => !isOvernightTimer(timer, job.timeZone, now))
    .reduce((sum, timer) => sum + getTimerSeconds(timer, now), job.clockedSeconds);
  if (ownTimer && isOvernightTimer(ownTimer, job.timeZone, now)) {
    const caption = 'Your timer ran overnight, so it isn’t counted';
    return { seconds, caption, statusColor: colors.warning, isOvernight: true };
  }
  return {
    seconds,
    caption:
      job.approvedHours > 0 ? `of ${formatHourCount(job.approvedHours)} approved` : 'on this job',
    statusColor: ownTimer && colors.success,
    isOvernight: false,
  };
}
