import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Stage } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import { PROGRESS_STAGES, STAGE_APPEARANCE } from '@/constants/stages';
import { colors, radii } from '@/constants/theme';
import { AnimatedView, useReducedMotion } from '@/platform/css-animation';
import { getShortStageLabel } from './job-messages';

const FILL_DURATION_MS = 400;

/** Starts at 1. A cancelled job is at 0. */
function getStepNumber(stage: Stage): number {
  return PROGRESS_STAGES.indexOf(stage) + 1;
}

function formatStep(stage: Stage): string {
  return `Step ${getStepNumber(stage)} of ${PROGRESS_STAGES.length}`;
}

export function StageBadge({ stage }: { stage: Stage }): ReactElement {
  return <Badge label={getShortStageLabel(stage)} color={STAGE_APPEARANCE[stage].color} />;
}

export function WaitingForPartsBadge(): ReactElement {
  return <Badge label="Waiting for parts" icon="truck" color={colors.warning} />;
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
          <AnimatedView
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

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
});
