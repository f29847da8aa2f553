import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '@/constants/theme';
import { Canvas } from './canvas';
import { Glow } from './glow';
import { FLOOR_HEIGHT, type SceneLayout } from './scene-layout';

export function LampHousing({ layout }: { layout: SceneLayout }): ReactElement {
  const centerX = layout.width / 2;
  return (
    <Canvas size={layout}>
      <Path d={`M${centerX - 38} 0 v7 m76 0 v-7`} stroke={colors.switchTrack} strokeWidth={2} />
      <Rect x={centerX - 56} y={6} width={112} height={6} rx={3} fill={colors.switchTrack} />
    </Canvas>
  );
}

export function LampBeam({ layout, color }: { layout: SceneLayout; color: string }): ReactElement {
  const gradientId = useId();
  const center = { x: layout.width / 2, y: layout.height - FLOOR_HEIGHT };
  return (
    <Canvas size={layout}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={color} stopOpacity={0.5} />
          <Stop offset={1} stopColor={color} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path
        d={`M${center.x - 49} 14 h98 L${layout.width} ${center.y} H0Z`}
        fill={`url(#${gradientId})`}
      />
      <Glow
        center={center}
        radiusX={center.x}
        radiusY={FLOOR_HEIGHT}
        color={color}
        opacity={0.42}
      />
      <Rect x={center.x - 51} y={11} width={102} height={4} rx={2} fill={color} />
    </Canvas>
  );
}
