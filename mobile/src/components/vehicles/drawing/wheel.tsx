import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { colors, drawingColors } from '@/constants/theme';
import { VEHICLE_CANVAS } from './vehicle-shapes';

const BASE_RADIUS = 16;
const SPOKES = 'M0 0 V-10 M0 0 L9.5 -3.1 M0 0 L5.9 8.1 M0 0 L-5.9 8.1 M0 0 L-9.5 -3.1';

export function Wheel({ x, radius }: { x: number; radius: number }): ReactElement {
  const { rubber, darkMetal, lightMetal } = drawingColors;
  const y = VEHICLE_CANVAS.groundY - radius;
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / BASE_RADIUS})`}>
      <Circle r={BASE_RADIUS} fill={rubber} stroke={darkMetal} />
      <Circle r={10.24} fill={colors.surfaceElevated} stroke={lightMetal} strokeWidth={1.3} />
      <Path d={SPOKES} stroke={lightMetal} strokeWidth={(2.4 * BASE_RADIUS) / radius} />
      <Circle r={2.7} fill={lightMetal} />
    </G>
  );
}
