import type { ReactElement } from 'react';
import type { JobSummary } from '@/api/schema.generated';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { colors, maxFontScales } from '@/constants/theme';
import { formatPreciseDuration } from './time-messages';
import { TimerButton } from './timer-button';
import { useJobTime } from './use-job-time';

export function TimerPanel({ job }: { job: JobSummary }): ReactElement {
  const { seconds, caption, statusColor, isOvernight } = useJobTime(job);
  const progress = seconds / 3600 / job.approvedHours;
  return (
    <>
      <Row>
        <Column gap="none" isFlexible>
          <Text
            variant="timer"
            role="timer"
            color={statusColor ? colors.text : colors.textMuted}
            maxFontSizeMultiplier={maxFontScales.header}
          >
            {formatPreciseDuration(seconds)}
          </Text>
          <Text variant="caption" color={isOvernight ? statusColor : undefined}>
            {caption}
          </Text>
        </Column>
        <TimerButton job={job} />
      </Row>
      {job.approvedHours > 0 && (
        <ProgressBar
          label="Approved time used"
          progress={Math.min(progress, 1)}
          color={progress > 1 ? colors.warning : colors.success}
        />
      )}
    </>
  );
}
