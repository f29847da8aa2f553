import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { formatNumber } from '@/lib/intl-formats';

interface RankingCardProps {
  title: string;
  columnHeadings: { name: string; count: string; detail: string };
  emptyMessage: string;
  rows: { id: string; name: string; count: number; detail: string }[];
}

/** Each row's bar shows its `count` relative to the largest. */
export function RankingCard({
  title,
  columnHeadings,
  emptyMessage,
  rows,
}: RankingCardProps): ReactElement {
  const maxCount = Math.max(1, ...rows.map((row) => row.count));
  return (
    <Section title={title}>
      <Card>
        {rows.length === 0 ? (
          <Text variant="caption">{emptyMessage}</Text>
        ) : (
          <Row gap="xs" align="flex-end" aria-hidden>
            <Text variant="caption" isFlexible>
              {columnHeadings.name}
            </Text>
            <Text variant="caption" style={styles.numericCell}>
              {columnHeadings.count}
            </Text>
            <Text variant="caption" style={[styles.numericCell, styles.detailCell]}>
              {columnHeadings.detail}
            </Text>
          </Row>
        )}
        {rows.map(({ id, name, count, detail }) => (
          <Column
            key={id}
            gap="xs"
            accessible
            role="group"
            aria-label={`${name}. ${columnHeadings.count}: ${count}. ${columnHeadings.detail}: ${detail}`}
          >
            <Row gap="xs">
              <Text variant="label" isFlexible>
                {name}
              </Text>
              <Text variant="label" style={styles.numericCell}>
                {formatNumber(count)}
              </Text>
              <Text style={[styles.numericCell, styles.detailCell]}>{detail}</Text>
            </Row>
            <View aria-hidden>
              <ProgressBar label={name} progress={count / maxCount} color={colors.accent} />
            </View>
          </Column>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  numericCell: { textAlign: 'right' },
  detailCell: { minWidth: 84 },
});
