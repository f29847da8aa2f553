import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { Stage } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { SolidIcon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { SolidIconName } from '@/constants/icon-names';
import { PROGRESS_STAGES, STAGE_APPEARANCE } from '@/constants/stages';
import { colors, getTint, radii } from '@/constants/theme';
import { getShortStageLabel } from './job-messages';

const FILL_DURATION_MS = 400;

/** Starts at 1. A cancelled job is at 0. */
function getStepNumber(stage: Stage): number {
  return PROGRESS_STAGES.indexOf(stage) + 1;
}

export function formatStep(stage: Stage): string {
  return `Step ${getStepNumber(stage)} of ${PROGRESS_STAGES.length}`;
}

export function StageBadge({ stage }: { stage: Stage }): ReactElement {
  return <Badge label={getShortStageLabel(stage)} color={STAGE_APPEARANCE[stage].color} />;
}

export function WaitingForPartsBadge(): ReactElement {
  return <Badge label="Waiting for parts" icon="truck" color={colors.warning} />;
}

export function StageProgressBar({ stage }: { stage: Stage }): ReactElement {
  return (
    <ProgressBar
      progress={getStepNumber(stage) / PROGRESS_STAGES.length}
      color={STAGE_APPEARANCE[stage].color}
      label={formatStep(stage)}
    />
  );
}

/** One segment per stage. A segment fills from the left when `stage` reaches it. */
export function StageBar({ stage }: { stage: Stage }): ReactElement {
  const transitionDuration = useReducedMotion() ? 0 : FILL_DURATION_MS;
  const stepNumber = getStepNumber(stage);
  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={formatStep(stage)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * stepNumber) / PROGRESS_STAGES.length)}
    >
      {PROGRESS_STAGES.map((step, index) => (
        <View key={step} style={styles.segment}>
          <Animated.View
            style={{
              flex: 1,
              backgroundColor: STAGE_APPEARANCE[stage].color,
              transformOrigin: 'left',
              transform: [{ scaleX: index < stepNumber ? 1 : 0 }],
              transitionProperty: 'transform',
              transitionDuration,
            }}
          />
        </View>
      ))}
    </Row>
  );
}

export function StageStepper({ stage }: { stage: Stage }): ReactElement {
  const currentIndex = PROGRESS_STAGES.indexOf(stage);
  const { color } = STAGE_APPEARANCE[stage];

  function getStepAppearance(
    step: Stage,
    index: number,
  ): { icon: SolidIconName; iconColor: string; backgroundColor: string } {
    const { icon } = STAGE_APPEARANCE[step];
    if (index < currentIndex) {
      return { icon: 'check', iconColor: color, backgroundColor: getTint(color) };
    }
    return index === currentIndex
      ? { icon, iconColor: colors.textOnAccent, backgroundColor: color }
      : { icon, iconColor: colors.textMuted, backgroundColor: colors.surfaceElevated };
  }

  return (
    <Row gap="none" accessible role="img" aria-label={formatStep(stage)}>
      {PROGRESS_STAGES.map((step, index) => {
        const { icon, iconColor, backgroundColor } = getStepAppearance(step, index);
        return (
          <Fragment key={step}>
            {index > 0 && (
              <View
                style={[styles.connector, index <= currentIndex && { backgroundColor: color }]}
              />
            )}
            <View
              style={[
                styles.step,
                { backgroundColor },
                index === currentIndex && { boxShadow: `0 0 0 4px ${getTint(color)}` },
              ]}
            >
              <SolidIcon name={icon} size={13} color={iconColor} />
            </View>
          </Fragment>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  step: {
    width: 32,
    height: 32,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { flex: 1, height: 2, backgroundColor: colors.border },
});
