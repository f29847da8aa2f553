import type { ReactElement } from 'react';
import type { JobSummary } from '@/api/schema.generated';
import { Button, type ButtonProps } from '@/components/ui/button';
import { useTimer } from './use-timer';

export function TimerButton({
  job,
  ...overrides
}: { job: JobSummary } & Partial<Omit<ButtonProps, 'onPress'>>): ReactElement {
  const { isRunning, startTimer, stopTimer } = useTimer(job);
  const label = isRunning ? 'Stop' : 'Start';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} timer`}
      icon={isRunning ? 'pause' : 'play'}
      variant="secondary"
      {...overrides}
      onPress={isRunning ? stopTimer : startTimer}
    />
  );
}
