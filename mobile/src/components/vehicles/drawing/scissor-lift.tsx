import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Path, Rect } from 'react-native-svg';
import { drawingColors } from '@/constants/theme';
import { AnimatedView } from '@/platform/css-animation';
import { Canvas } from './canvas';
import { createLiftAnimation } from './scene-animations';
import { LOWERED_LIFT_HEIGHT, toPercentage } from './scene-layout';
import { VEHICLE_CANVAS } from './vehicle-shapes';

const { groundY } = VEHICLE_CANVAS;

type TransformStyle = Pick<ViewStyle, 'transform'>;

interface ScissorLiftProps {
  raisedHeight: number;
  isRaised: boolean;
  /** Starts from the opposite position. */
  isAnimated: boolean;
  children: ReactNode;
}

function getTransforms(
  raisedHeight: number,
  isRaised: boolean,
): Record<'arms' | 'platform', TransformStyle> {
  const height = isRaised ? raisedHeight : LOWERED_LIFT_HEIGHT;
  return {
    arms: { transform: [{ scaleY: height / raisedHeight }] },
    platform: { transform: [{ translateY: toPercentage(-height, VEHICLE_CANVAS.height) }] },
  };
}

export function ScissorLift({
  raisedHeight,
  isRaised,
  isAnimated,
  children,
}: ScissorLiftProps): ReactElement {
  const initial = getTransforms(raisedHeight, !isRaised);
  const final = getTransforms(raisedHeight, isRaised);
  const topY = groundY - raisedHeight + 4;
  return (
    <>
      <AnimatedView
        style={[
          StyleSheet.absoluteFill,
          styles.arms,
          final.arms,
          isAnimated && createLiftAnimation(initial.arms),
        ]}
      >
        <Canvas size={VEHICLE_CANVAS}>
          <Path
            d={`M74 ${groundY} L166 ${topY} M166 ${groundY} L74 ${topY}`}
            stroke={drawingColors.metal}
            strokeWidth={4}
            opacity={0.8}
          />
        </Canvas>
      </AnimatedView>
      <Canvas size={VEHICLE_CANVAS}>
        <Rect x={62} y={groundY - 2} width={116} height={5} rx={2.5} fill={drawingColors.metal} />
      </Canvas>
      <AnimatedView style={[final.platform, isAnimated && createLiftAnimation(initial.platform)]}>
        {children}
        <Canvas size={VEHICLE_CANVAS}>
          <Rect x={16} y={groundY} width={208} height={4} rx={2} fill={drawingColors.metal} />
        </Canvas>
      </AnimatedView>
    </>
  );
}

const styles = StyleSheet.create({
  arms: { transformOrigin: `50% ${toPercentage(groundY, VEHICLE_CANVAS.height)}` },
});
