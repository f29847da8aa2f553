import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Stage } from '@/api/schema.generated';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { colors } from '@/constants/theme';
import { AnimatedView } from '@/platform/css-animation';
import { LampBeam, LampHousing } from './drawing/bay-lamp';
import { HeadlightFlash, InspectionLight } from './drawing/light-effects';
import { LAMP_FADE_IN, ROLL_IN } from './drawing/scene-animations';
import {
  FLOOR_HEIGHT,
  LOW_LAYOUT,
  TALL_LAYOUT,
  toPercentage,
  WELCOME_LAYOUT,
} from './drawing/scene-layout';
import { ScissorLift } from './drawing/scissor-lift';
import { useSceneMotion } from './drawing/use-scene-motion';
import { VEHICLE_CANVAS } from './drawing/vehicle-shapes';
import { type DrawableVehicle, getAppearance } from './vehicle-appearance';
import { VehicleDrawing } from './vehicle-drawing';

const WELCOME_VEHICLE: DrawableVehicle = { bodyType: 'suv' };
const VEHICLE_BOTTOM = FLOOR_HEIGHT - (VEHICLE_CANVAS.height - VEHICLE_CANVAS.groundY);

interface BaySceneProps {
  vehicle?: DrawableVehicle;
  /** Absent for the welcome scene. A closed stage renders nothing. */
  stage?: Stage;
  isWaitingForParts?: boolean;
  isLow?: boolean;
}

/** Decorative: the caller also states the stage in text. */
export function BayScene({
  vehicle = WELCOME_VEHICLE,
  stage,
  isWaitingForParts = false,
  isLow = stage === 'awaiting_approval',
}: BaySceneProps): ReactElement | null {
  const { isLoopEnabled, isEntryEnabled } = useSceneMotion(stage);
  if (stage === 'delivered' || stage === 'cancelled') {
    return null;
  }
  const fullLayout = stage ? TALL_LAYOUT : WELCOME_LAYOUT;
  const layout = isLow ? LOW_LAYOUT : fullLayout;
  const isRollingIn = stage === 'received' && isEntryEnabled;
  const isRaised = stage === 'in_progress';
  const isOnLift = isRaised || stage === 'quality_check';
  const drawing = <VehicleDrawing vehicle={vehicle} width="100%" hasShadow={!isOnLift} />;
  return (
    <View aria-hidden testID="bay-scene" style={styles.scene}>
      <View style={{ aspectRatio: layout.width / layout.height }}>
        <LampHousing layout={layout} />
        <AnimatedView
          style={[
            StyleSheet.absoluteFill,
            isRaised && isWaitingForParts && styles.dimmed,
            isRollingIn && LAMP_FADE_IN,
          ]}
        >
          <LampBeam layout={layout} color={stage ? STAGE_APPEARANCE[stage].color : colors.accent} />
        </AnimatedView>
        <AnimatedView
          style={[
            styles.vehicle,
            { bottom: toPercentage(VEHICLE_BOTTOM, layout.height) },
            isRollingIn && ROLL_IN,
          ]}
        >
          {isOnLift ? (
            <ScissorLift
              raisedHeight={layout.raisedLiftHeight}
              isRaised={isRaised}
              isAnimated={isEntryEnabled}
            >
              {drawing}
            </ScissorLift>
          ) : (
            drawing
          )}
          {stage === 'inspection' && <InspectionLight isAnimated={isLoopEnabled} />}
          {stage === 'ready' && isEntryEnabled && (
            <HeadlightFlash bodyType={getAppearance(vehicle).bodyType} />
          )}
        </AnimatedView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { width: '100%', maxWidth: 400, alignSelf: 'center', overflow: 'hidden' },
  dimmed: { opacity: 0.35 },
  vehicle: {
    position: 'absolute',
    alignSelf: 'center',
    width: toPercentage(VEHICLE_CANVAS.width, TALL_LAYOUT.width),
  },
});
