import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BodyType } from '@/api/schema.generated';
import { colors, drawingColors } from '@/constants/theme';
import { AnimatedView } from '@/platform/css-animation';
import { Canvas } from './canvas';
import { Glow } from './glow';
import { HEADLIGHT_FLASH, LIGHT_SWEEP } from './scene-animations';
import { toPercentage } from './scene-layout';
import { VEHICLE_CANVAS, VEHICLE_SHAPES } from './vehicle-shapes';

const CENTER = { x: VEHICLE_CANVAS.width / 2, y: VEHICLE_CANVAS.height / 2 };
const { highlight, headlight } = drawingColors;

export function InspectionLight({ isAnimated }: { isAnimated: boolean }): ReactElement {
  return (
    <AnimatedView
      testID="inspection-light"
      style={[StyleSheet.absoluteFill, isAnimated && LIGHT_SWEEP]}
    >
      <Canvas size={VEHICLE_CANVAS}>
        <Glow center={CENTER} radiusX={26} radiusY={50} color={colors.violet} opacity={0.7} />
        <Glow center={CENTER} radiusX={12} radiusY={46} color={highlight} opacity={0.5} />
        <Glow center={CENTER} radiusX={1.8} radiusY={50} color={highlight} opacity={1} />
      </Canvas>
    </AnimatedView>
  );
}

export function HeadlightFlash({ bodyType }: { bodyType: BodyType }): ReactElement {
  const { x, y } = VEHICLE_SHAPES[bodyType].headlightCenter;
  // The layer is offset instead of the glow, which the canvas would clip.
  const offset = {
    left: toPercentage(x - CENTER.x, VEHICLE_CANVAS.width),
    top: toPercentage(y - CENTER.y, VEHICLE_CANVAS.height),
  };
  return (
    <AnimatedView style={[styles.flash, offset, HEADLIGHT_FLASH]}>
      <Canvas size={VEHICLE_CANVAS}>
        <Glow center={CENTER} radiusX={30} radiusY={22} color={headlight} opacity={0.9} />
        <Glow center={CENTER} radiusX={52} radiusY={3} color={highlight} opacity={1} />
      </Canvas>
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  flash: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
});
