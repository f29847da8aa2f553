import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { LineItem } from '@/api/schema.generated';
import { TILE_BY_LINE_KIND } from '@/components/money/priced-line-row';
import { Card } from '@/components/ui/card';
import { SolidIcon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';

const LINE_KINDS: LineItem['kind'][] = ['labour', 'part', 'discount'];

const OTHER_LINE_KINDS = [
  { kind: 'fee', title: 'Add fee', subtitle: 'Such as disposal or shop supplies' },
  { kind: 'sublet', title: 'Add sublet work', subtitle: 'Done for you by another business' },
] as const;

export function NewLineButtons({
  onSelect,
}: {
  onSelect: (kind: LineItem['kind']) => void;
}): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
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
        <Card onPress={() => setIsMenuOpen(true)} style={[styles.tile, styles.narrowTile]}>
          <SolidIcon name="ellipsis" color={colors.textMuted} />
          <Text variant="captionStrong" isCentered>
            Other
          </Text>
        </Card>
      </Row>
      {isMenuOpen && (
        <MenuSheet
          title="Other charges"
          items={OTHER_LINE_KINDS.map(({ kind, ...item }) => ({
            ...item,
            icon: TILE_BY_LINE_KIND[kind].icon,
            onPress: () => onSelect(kind),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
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
  narrowTile: { flex: 0.6 },
});
