import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { Card } from './card';
import { Column, Row } from './layout';
import { Text } from './text';

export interface TimelineEntry {
  id: string;
  color: string;
  title: string;
  /** The time, at the end of the title line. */
  timeLabel: string;
  detail?: string | null;
  footer?: ReactNode;
}

export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {entries.map((entry, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={entry.id} align="stretch">
            <Column gap="xs" align="center">
              <View style={[styles.dot, { backgroundColor: entry.color }]} />
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Column gap="none" isFlexible style={!isLast && styles.spacedEntry}>
              <Row align="flex-start">
                <Text variant="label" isFlexible>
                  {entry.title}
                </Text>
                <Text variant="caption">{entry.timeLabel}</Text>
              </Row>
              {Boolean(entry.detail) && <Text variant="caption">{entry.detail}</Text>}
              {entry.footer}
            </Column>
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
  spacedEntry: { paddingBottom: spacing.lg },
});
