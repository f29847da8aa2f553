import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LineItem } from '@/api/schema.generated';
import { TILE_BY_LINE_KIND } from '@/components/money/priced-line-row';
import { Card } from '@/components/ui/card';
import { SolidIcon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

const LINE_KINDS: LineItem['kind'][] = ['labour', 'part', 'discount'];

export function NewLineButtons({
  onSelect,
}: {
  onSelect: (kind: LineItem['kind']) => void;
}): ReactElement {
  return (
    <Row gap="sm" align="stretch">
      {LINE_KINDS.map((kind) => {
        const { icon, color } = TILE_BY_LINE_KIND[kind];
        return (
          <Card key={kind} onPress={() => onSelect(kind)} style={styles.tile}>
            <SolidIcon name={icon} color={color} />
            <Text variant="captionStrong" isCentered>{`Add ${kind}`}</Text>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
  },
});
