import { type ReactElement, useId } from 'react';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import type { Point } from './vehicle-shapes';

interface GlowProps {
  center: Point;
  radiusX: number;
  radiusY: number;
  color: string;
  opacity: number;
}

/** An ellipse that fades from `opacity` at `center` to transparent. */
export function Glow({ center, radiusX, radiusY, color, opacity }: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={center.x} cy={center.y} rx={radiusX} ry={radiusY} fill={`url(#${gradientId})`} />
    </>
  );
}
