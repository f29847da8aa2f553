import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { Card } from './card';
import { inputStyles } from './input-styles';
import { Column, Row } from './layout';

const SCREEN_ITEM_COUNT = 4;

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationIterationCount: 'infinite',
  animationDirection: 'alternate',
} as const;

export interface LoadingSkeletonProps {
  /** `rows` resembles `ListRow`s, `cards` cards with a progress bar, and `form` labelled fields. */
  shape?: 'rows' | 'cards' | 'form';
  /** For use inside `ScrollContent` or a sheet: one item, without the screen's gutter. */
  isInline?: boolean;
}

function SkeletonItem({ shape }: Pick<LoadingSkeletonProps, 'shape'>): ReactElement {
  const captionLine = <View style={[styles.line, styles.captionLine]} />;
  if (shape === 'form') {
    return (
      <Column gap="sm" style={styles.field}>
        {captionLine}
        <View style={inputStyles.box} />
      </Column>
    );
  }
  return (
    <Card>
      <Row>
        <View style={styles.tile} />
        <Column gap="sm" isFlexible>
          <View style={[styles.line, styles.titleLine]} />
          {captionLine}
        </Column>
      </Row>
      {shape === 'cards' && (
        <>
          <View style={styles.line} />
          {captionLine}
        </>
      )}
    </Card>
  );
}

export function LoadingSkeleton({ shape, isInline }: LoadingSkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[!isInline && styles.screen, !isMotionReduced && PULSE_ANIMATION]}
    >
      {Array.from({ length: isInline ? 1 : SCREEN_ITEM_COUNT }, (_, index) => (
        <SkeletonItem key={index} shape={shape} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.lg, gap: spacing.md, overflow: 'hidden' },
  field: { paddingTop: spacing.xs },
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
