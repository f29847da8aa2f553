import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

interface CanvasProps {
  size: { width: number; height: number };
  children: ReactNode;
}

/** Scales a coordinate system of `size` to the parent view. */
export function Canvas({ size, children }: CanvasProps): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${size.width} ${size.height}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
