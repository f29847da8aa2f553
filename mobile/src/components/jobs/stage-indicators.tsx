import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Stage } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { SolidIcon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { SolidIconName } from '@/constants/icon-names';
import { PROGRESS_STAGES, STAGE_APPEARANCE } from '@/constants/stages';
import { colors, getTint, radii } from '@/constants/theme';

/** Starts at 1. A cancelled job is at 0. */
function getStepNumber(stage: Stage): number {
  return PROGRESS_STAGES.indexOf(stage) + 1;
}

export function formatStep(stage: Stage): string {
  return `Step ${getStepNumber(stage)} of ${PROGRESS_STAGES.length}`;
}

export function StageBadge({ stage }: { stage: Stage }): ReactElement {
  const { label, color } = STAGE_APPEARANCE[stage];
  return <Badge label={label} color={color} />;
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
  step: {
    width: 32,
    height: 32,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { flex: 1, height: 2, backgroundColor: colors.border },
});
