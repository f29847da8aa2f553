import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_DISTANCE, DOUBLE_TAP_INTERVAL_MS } from '@/constants/gestures';
import { useRequiredContext } from '@/context/required-context';

interface Point {
  x: number;
  y: number;
}

type PressHandler = (event: GestureResponderEvent) => void;

/** Returns false for the second tap of a double tap. */
type AcceptTap = (point: Point) => boolean;

const DoubleTapContext = createContext<AcceptTap | null>(null);

/** Returns null for a keyboard or accessibility click, whose coordinates are absent or zero. */
function getTapPoint(event?: GestureResponderEvent): Point | null {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  return x === 0 && y === 0 ? null : { x, y };
}

function isWithinDoubleTapDistance(first: Point, second: Point): boolean {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < DOUBLE_TAP_DISTANCE;
}

/** Wraps `onPress`, so that it ignores the second tap of a double tap on any guarded control. */
export function useDoubleTapGuard(onPress?: PressHandler | null): PressHandler {
  const acceptTap = useRequiredContext(DoubleTapContext, 'DoubleTapContext');
  return (event) => {
    const point = getTapPoint(event);
    if (!point || acceptTap(point)) {
      onPress?.(event);
    }
  };
}

/** Wraps the navigator, because the first tap can replace the control, sheet or screen under it. */
export function DoubleTapProvider({ children }: { children: ReactNode }): ReactElement {
  const [lastTap, setLastTap] = useState<Point | null>(null);
  // Keeps `acceptTap` stable, so that a tap does not render every control again.
  const lastTapRef = useRef(lastTap);

  const acceptTap = useCallback((point: Point) => {
    if (lastTapRef.current && isWithinDoubleTapDistance(lastTapRef.current, point)) {
      return false;
    }
    lastTapRef.current = point;
    setLastTap(point);
    return true;
  }, []);

  useEffect(() => {
    if (!lastTap) {
      return undefined;
    }
    const timer = setTimeout(() => {
      lastTapRef.current = null;
      setLastTap(null);
    }, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [lastTap]);

  return (
    <DoubleTapContext value={acceptTap}>
      {children}
      {/* Intercepts the second tap above controls without the hook: switches, inputs and tabs. */}
      {lastTap && (
        <View style={[StyleSheet.absoluteFill, styles.viewport]}>
          <View
            collapsable={false}
            style={[styles.interceptor, { left: lastTap.x, top: lastTap.y }]}
          />
        </View>
      )}
    </DoubleTapContext>
  );
}

const styles = StyleSheet.create({
  viewport: { pointerEvents: 'box-none', overflow: 'hidden' },
  interceptor: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_DISTANCE,
    height: 2 * DOUBLE_TAP_DISTANCE,
    margin: -DOUBLE_TAP_DISTANCE,
    // In a browser, a double click would select the nearest word.
    userSelect: 'none',
  },
});
