import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { colors } from '@/constants/theme';
import { useReducedMotion } from '@/platform/css-animation';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color: string;
  label: string;
}

export function ProgressBar({ progress, color, label }: ProgressBarProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        color={color}
        unfilledColor={colors.border}
        borderWidth={0}
        width={null}
        animated={!isMotionReduced}
      />
    </View>
  );
}
