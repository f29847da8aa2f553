import { type ReactElement, useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, durations } from '@/constants/theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const PATH_LENGTH = 18;

/** A check mark whose stroke is drawn on mount. */
export function AnimatedCheckmark(): ReactElement {
  const dashOffset = useSharedValue(PATH_LENGTH);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    dashOffset.set(withDelay(durations.short, withTiming(0, { duration: durations.medium })));
  }, [dashOffset]);

  return (
    <Svg width={28} height={28} viewBox="0 0 28 28" aria-hidden>
      <Circle cx={14} cy={14} r={14} fill={colors.success} />
      <AnimatedPath
        d="M8 14.5l4 4 8-8.5"
        fill="none"
        stroke={colors.textOnAccent}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={PATH_LENGTH}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}
