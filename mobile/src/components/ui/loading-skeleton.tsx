import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { AnimatedView, useReducedMotion } from '@/platform/css-animation';
import { Card, ListCard } from './card';
import { inputStyles } from './input-styles';
import { Column, Row } from './layout';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationIterationCount: 'infinite',
  animationDirection: 'alternate',
} as const;

function Placeholder({
  width,
  height = 12,
}: {
  width: DimensionValue;
  height?: number;
}): ReactElement {
  return <View style={[styles.placeholder, { width, height }]} />;
}

function SummarySkeleton(): ReactElement {
  return (
    <Row>
      <Placeholder width={sizes.tile} height={sizes.tile} />
      <Column gap="sm" isFlexible>
        <Placeholder width="70%" />
        <Placeholder width="45%" height={10} />
      </Column>
      <Placeholder width={56} />
    </Row>
  );
}

function RowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <SummarySkeleton />
    </View>
  );
}

function CardSkeleton(): ReactElement {
  return (
    <Card>
      <SummarySkeleton />
      <Placeholder width="100%" />
      <Placeholder width="40%" />
    </Card>
  );
}

function FieldSkeleton(): ReactElement {
  return (
    <Column gap="sm" style={styles.field}>
      <Placeholder width="40%" />
      <View style={inputStyles.box} />
    </Column>
  );
}

function SceneSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Placeholder width="100%" height={136} />
        <Placeholder width="60%" height={20} />
        <Placeholder width="45%" height={10} />
        <Placeholder width="100%" height={6} />
      </Card>
      <ListCard>
        <RowSkeleton />
        <RowSkeleton />
      </ListCard>
    </>
  );
}

function ReportSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Placeholder width="35%" height={10} />
        <Placeholder width="50%" height={28} />
        <Placeholder width="100%" />
        <Placeholder width="70%" />
        <Placeholder width="45%" />
      </Card>
      <ListCard>
        <RowSkeleton />
        <RowSkeleton />
        <RowSkeleton />
      </ListCard>
    </>
  );
}

function MessagePairSkeleton(): ReactElement {
  return (
    <>
      <Placeholder width="60%" height={40} />
      <Row justify="flex-end">
        <Placeholder width="75%" height={58} />
      </Row>
    </>
  );
}

const SHAPES = {
  rows: { Container: ListCard, Item: RowSkeleton, itemCount: 8 },
  cards: { Container: Column, Item: CardSkeleton, itemCount: 4 },
  form: { Container: Column, Item: FieldSkeleton, itemCount: 4 },
  scene: { Container: Column, Item: SceneSkeleton, itemCount: 1 },
  report: { Container: Column, Item: ReportSkeleton, itemCount: 1 },
  thread: { Container: Column, Item: MessagePairSkeleton, itemCount: 2 },
};

export interface LoadingSkeletonProps {
  /** The layout of the content. `scene` has a vehicle drawing above rows, and `report` a total. */
  shape?: keyof typeof SHAPES;
  /** For use inside `ScrollContent` or a sheet: one item, without the screen's gutter. */
  isInline?: boolean;
}

export function LoadingSkeleton({ shape = 'rows', isInline }: LoadingSkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { Container, Item, itemCount } = SHAPES[shape];
  return (
    <AnimatedView
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[
        !isInline && styles.screen,
        shape === 'thread' && styles.thread,
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    >
      <Container>
        {Array.from({ length: isInline ? 1 : itemCount }, (_, index) => (
          <Item key={index} />
        ))}
      </Container>
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.lg, overflow: 'hidden' },
  thread: { justifyContent: 'flex-end' },
  row: { minHeight: sizes.row, justifyContent: 'center' },
  field: { paddingTop: spacing.xs },
  placeholder: { borderRadius: radii.control, backgroundColor: colors.border },
});
