import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { spacing } from '@/constants/theme';

interface SceneCardProps {
  /** A `BayScene`, rendered without the card's padding. */
  scene: ReactNode;
  children: ReactNode;
  /** Makes the whole card a button. It must then contain no other control. */
  onPress?: () => void;
}

export function SceneCard({ scene, children, onPress }: SceneCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      {scene}
      <Column style={[styles.content, Boolean(scene) && styles.belowScene]}>{children}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  content: { padding: spacing.lg },
  belowScene: { paddingTop: spacing.xs },
});
