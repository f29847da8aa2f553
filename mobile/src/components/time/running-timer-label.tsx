import type { ReactElement } from 'react';
import type { JobSummary } from '@/api/schema.generated';
import { SolidIcon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { formatDuration } from './time-messages';
import { getTimerSeconds, isOvernightTimer } from '@/lib/timer-rules';

/** Shows the duration of the oldest running timer of `job`. */
export function RunningTimerLabel({
  job,
  now,
}: {
  job: JobSummary;
  now: Date;
}): ReactElement | null {
  const [timer] = job.runningTimers;
  if (!timer) {
    return null;
  }
  const isOvernight = isOvernightTimer(timer, job.timeZone, now);
  const text = isOvernight ? 'Overnight' : formatDuration(getTimerSeconds(timer, now));
  return (
    <Row gap="xs">
      <SolidIcon name="stopwatch" size={11} color={isOvernight ? colors.warning : colors.success} />
      <Text variant="caption">{`${text}\u00A0·\u00A0`}</Text>
    </Row>
  );
}
