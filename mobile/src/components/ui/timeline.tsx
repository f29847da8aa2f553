import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { Card } from './card';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface TimelineEntry {
  id: string;
  color: string;
  title: string;
  /** The time, at the end of the title line. */
  timeLabel?: string;
  /** An amount, at the end of the title line. */
  amountLabel?: string;
  detail?: string | null;
  footer?: ReactNode;
  /** Makes the entry a button. `footer` must then contain no control. */
  onPress?: () => void;
}

export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {entries.map((entry, index) => {
        const isLast = index === entries.length - 1;
        const Container = entry.onPress ? Touchable : View;
        return (
          <Row key={entry.id} align="stretch">
            <Column gap="xs" align="center">
              <View style={[styles.dot, { backgroundColor: entry.color }]} />
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Container
              onPress={entry.onPress}
              style={[
                styles.content,
                entry.onPress && styles.touchTarget,
                !isLast && styles.spacedEntry,
              ]}
            >
              <Row align="flex-start">
                <Text variant="label" isFlexible>
                  {entry.title}
                </Text>
                <Text variant={entry.amountLabel ? 'label' : 'caption'}>
                  {entry.amountLabel ?? entry.timeLabel}
                </Text>
              </Row>
              {Boolean(entry.detail) && (
                <Row>
                  <Text variant="caption" isFlexible>
                    {entry.detail}
                  </Text>
                  {entry.onPress && (
                    <Icon name="chevron-right" size={16} color={colors.textMuted} />
                  )}
                </Row>
              )}
              {entry.footer}
            </Container>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  dot: { width: 12, height: 12, marginTop: spacing.xs, borderRadius: radii.round },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1 },
  touchTarget: { minHeight: sizes.touchTarget },
  spacedEntry: { paddingBottom: spacing.md },
});
