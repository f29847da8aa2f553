import { type ReactElement, useId } from 'react';
import { type DimensionValue, View } from 'react-native';
import { Defs, Ellipse, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { drawingColors, paintColors } from '@/constants/theme';
import { Canvas } from './drawing/canvas';
import { MotorcycleChassis } from './drawing/motorcycle-chassis';
import { VEHICLE_CANVAS, VEHICLE_SHAPES } from './drawing/vehicle-shapes';
import { Wheel } from './drawing/wheel';
import { type DrawableVehicle, getAppearance } from './vehicle-appearance';

const { highlight, shadow, rubber, glass, headlight, taillight } = drawingColors;

interface VehicleDrawingProps {
  vehicle?: DrawableVehicle;
  width: DimensionValue;
  hasShadow?: boolean;
}

/** A decorative side view, hidden from screen readers. */
export function VehicleDrawing({
  vehicle,
  width,
  hasShadow = true,
}: VehicleDrawingProps): ReactElement {
  // On the web, IDs are document-wide, and a gradient inside a hidden screen paints nothing.
  const gradientId = useId();
  const { bodyType, paintColor } = getAppearance(vehicle);
  const paint = paintColors[paintColor];
  const shape = VEHICLE_SHAPES[bodyType];
  const { rearX, frontX, radius } = shape.wheels;
  const wheelbase = frontX - rearX;
  return (
    <View
      aria-hidden
      testID={`drawing-${paintColor}-${bodyType}`}
      style={{ width, aspectRatio: VEHICLE_CANVAS.width / VEHICLE_CANVAS.height }}
    >
      <Canvas size={VEHICLE_CANVAS}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={highlight} stopOpacity={0.3} />
            <Stop offset={0.56} stopColor={highlight} stopOpacity={0.04} />
            <Stop offset={0.6} stopColor={shadow} stopOpacity={0.1} />
            <Stop offset={1} stopColor={shadow} stopOpacity={0.5} />
          </LinearGradient>
        </Defs>
        {hasShadow && (
          <Ellipse
            cx={120}
            cy={VEHICLE_CANVAS.groundY}
            rx={wheelbase * 0.82}
            ry={3.5}
            fill={shadow}
            opacity={0.55}
          />
        )}
        {shape.doors && (
          <Rect x={rearX - 21} y={54} width={wheelbase + 42} height={28} rx={3} fill={rubber} />
        )}
        <Wheel x={rearX} radius={radius} />
        <Wheel x={frontX} radius={radius} />
        {bodyType === 'motorcycle' && <MotorcycleChassis />}
        <Path d={shape.body} fill={paint} />
        <Path
          d={shape.body}
          fill={`url(#${gradientId})`}
          stroke={highlight}
          strokeOpacity={0.22}
          strokeWidth={0.8}
        />
        <Path
          d={shape.glass}
          fill={glass}
          stroke={glass}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path d={shape.seams} fill="none" stroke={shadow} strokeOpacity={0.3} strokeWidth={0.8} />
        {shape.doors && (
          <>
            <Path
              d={shape.doors.handles}
              stroke={shadow}
              strokeOpacity={0.4}
              strokeWidth={2}
              strokeLinecap="round"
            />
            <Rect
              {...shape.doors.mirror}
              width={9}
              height={6}
              rx={2.5}
              fill={paint}
              stroke={shadow}
              strokeOpacity={0.35}
              strokeWidth={0.6}
            />
          </>
        )}
        <Path d={shape.headlight} fill={headlight} />
        <Path d={shape.taillight} fill={taillight} />
      </Canvas>
    </View>
  );
}
