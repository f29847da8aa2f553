import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCount } from '@/lib/text';

interface ImportProgressProps {
  /** The uploaded fraction of the file, from 0 to 1. */
  progress: number;
  /** The number of rows being imported, or undefined for a dry run. */
  rowCount: number | undefined;
}

/** The server reports no progress, so this shows the elapsed time instead of a percentage. */
function ServerActivity({ label }: { label: string }): ReactElement {
  const now = useCurrentTime(1000);
  const [startTime] = useState(now);
  const elapsedSeconds = differenceInSeconds(now, startTime, { roundingMethod: 'round' });
  return (
    <Row>
      <ActivityIndicator color={colors.accent} aria-hidden />
      <Text variant="label" aria-live="polite" isFlexible>
        {label}
      </Text>
      {elapsedSeconds > 0 && <Text variant="caption">{elapsedSeconds} s</Text>}
    </Row>
  );
}

export function ImportProgress({ progress, rowCount }: ImportProgressProps): ReactElement {
  if (progress >= 1) {
    const label =
      rowCount === undefined ? 'Checking every row…' : `Importing ${formatCount(rowCount, 'row')}…`;
    return <ServerActivity label={label} />;
  }
  return (
    <Column gap="sm">
      <Row>
        <Text variant="label" isFlexible>
          Sending your file…
        </Text>
        <Text variant="caption">{Math.floor(progress * 100)}%</Text>
      </Row>
      <ProgressBar progress={progress} color={colors.accent} label="Sending your file" />
    </Column>
  );
}
