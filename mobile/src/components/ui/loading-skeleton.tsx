import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { Card } from './card';
import { Column, Row } from './layout';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationIterationCount: 'infinite',
  animationDirection: 'alternate',
} as const;

export interface LoadingSkeletonProps {
  /** `rows` resembles `ListRow`s. `cards` resembles cards with a progress bar. */
  shape?: 'rows' | 'cards';
  /** For use inside `ScrollContent` or a sheet: one item, without the screen's gutter. */
  isInline?: boolean;
}

export function LoadingSkeleton({ shape = 'rows', isInline }: LoadingSkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[!isInline && styles.screen, !isMotionReduced && PULSE_ANIMATION]}
    >
      {Array.from({ length: isInline ? 1 : 4 }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.tile} />
            <Column gap="sm" isFlexible>
              <View style={[styles.line, styles.titleLine]} />
              <View style={[styles.line, styles.captionLine]} />
            </Column>
          </Row>
          {shape === 'cards' && <View style={styles.line} />}
          {shape === 'cards' && <View style={[styles.line, styles.captionLine]} />}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.lg, gap: spacing.md, overflow: 'hidden' },
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
  line: { height: 12, borderRadius: radii.badge, backgroundColor: colors.border },
  titleLine: { width: '65%' },
  captionLine: { width: '40%' },
});
