import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { LineItem } from '@/api/schema.generated';
import { LABEL_BY_LINE_KIND } from '@/components/money/line-calculation';
import { TILE_BY_LINE_KIND } from '@/components/money/priced-line-row';
import { Card } from '@/components/ui/card';
import { SolidIcon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { Text } from '@/components/ui/text';
import type { SolidIconName } from '@/constants/icon-names';
import { colors, spacing } from '@/constants/theme';
import { useCanBill } from '@/context/account-context';
import { localizeSpelling } from '@/lib/spelling';

const LINE_KINDS: LineItem['kind'][] = ['labour', 'part', 'discount'];

const OTHER_LINE_KINDS = [
  { kind: 'fee', title: 'Add fee', subtitle: 'Such as disposal or shop supplies' },
  { kind: 'sublet', title: 'Add sublet work', subtitle: 'Done for you by another business' },
] as const;

interface LineTileProps {
  icon: SolidIconName;
  color: string;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

function LineTile({
  icon,
  color,
  label,
  accessibilityLabel,
  onPress,
}: LineTileProps): ReactElement {
  return (
    <Card accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.tile}>
      <SolidIcon name={icon} color={color} />
      <Text variant="captionStrong">{label}</Text>
    </Card>
  );
}

export function NewLineButtons({
  onSelect,
}: {
  onSelect: (kind: LineItem['kind']) => void;
}): ReactElement {
  const canBill = useCanBill();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuItems = OTHER_LINE_KINDS.map(({ kind, ...item }) => ({
    ...item,
    icon: TILE_BY_LINE_KIND[kind].icon,
    onPress(): void {
      // Unmounting the menu dismisses the keyboard, so it must precede the form's `autoFocus`.
      setIsMenuOpen(false);
      onSelect(kind);
    },
  }));
  return (
    <>
      <Row gap="sm" align="stretch" isWrapping>
        {LINE_KINDS.filter((kind) => canBill || kind !== 'discount').map((kind) => (
          <LineTile
            key={kind}
            {...TILE_BY_LINE_KIND[kind]}
            label={LABEL_BY_LINE_KIND[kind]}
            accessibilityLabel={localizeSpelling(`Add ${kind}`)}
            onPress={() => onSelect(kind)}
          />
        ))}
        <LineTile
          icon="ellipsis"
          color={colors.textMuted}
          label="Other"
          onPress={() => setIsMenuOpen(true)}
        />
      </Row>
      {isMenuOpen && (
        <MenuSheet title="Other charges" items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // `minWidth` keeps the tiles equal until large text needs more room.
  tile: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
  },
});
