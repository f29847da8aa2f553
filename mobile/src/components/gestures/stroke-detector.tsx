import type { ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

type PointHandler = (point: { x: number; y: number }) => void;

interface StrokeDetectorProps {
  onBegin: PointHandler;
  onUpdate: PointHandler;
  children: ReactElement;
}

/** Reports the points of a one-finger stroke, relative to `children`. */
export function StrokeDetector({ onBegin, onUpdate, children }: StrokeDetectorProps): ReactElement {
  const gesture = Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(onBegin)
    .onUpdate(onUpdate);
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
