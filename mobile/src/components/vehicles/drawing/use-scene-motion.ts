import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Stage } from '@/api/schema.generated';
import { useReducedMotion } from '@/platform/css-animation';

interface SceneMotion {
  isLoopEnabled: boolean;
  /** False after a return to the screen, so that a stage's entry animation plays once. */
  isEntryEnabled: boolean;
}

export function useSceneMotion(stage: Stage | undefined): SceneMotion {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [playedStage, setPlayedStage] = useState<Stage>();
  useFocusEffect(useCallback(() => () => setPlayedStage(stage), [stage]));
  const isLoopEnabled = isFocused && !isMotionReduced;
  return { isLoopEnabled, isEntryEnabled: isLoopEnabled && stage !== playedStage };
}
