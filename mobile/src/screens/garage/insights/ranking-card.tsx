import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

interface RankingCardProps {
  title: string;
  /** The label of the values. */
  subtitle: string;
  emptyMessage: string;
  color: string;
  rows: { id: string; name: string; count: number; detail: string }[];
}

/** Each row's bar shows its `count` relative to the largest. */
export function RankingCard({
  title,
  subtitle,
  emptyMessage,
  color,
  rows,
}: RankingCardProps): ReactElement {
  const maxCount = Math.max(1, ...rows.map((row) => row.count));
  return (
    <Card>
      <Column gap="none">
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text variant="caption">{rows.length > 0 ? subtitle : emptyMessage}</Text>
      </Column>
      {rows.map(({ id, name, count, detail }) => (
        <Column
          key={id}
          gap="xs"
          accessible
          role="group"
          aria-label={`${name}: ${count}, ${detail}`}
        >
          <Row>
            <Text isFlexible>{name}</Text>
            <Text variant="caption">{detail}</Text>
            <Text variant="label">{count.toLocaleString()}</Text>
          </Row>
          <View aria-hidden>
            <ProgressBar label={name} progress={count / maxCount} color={color} />
          </View>
        </Column>
      ))}
    </Card>
  );
}
