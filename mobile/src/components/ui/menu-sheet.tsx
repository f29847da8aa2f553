import type { ReactElement } from 'react';
import type { SolidIconName } from '@/constants/icon-names';
import { colors } from '@/constants/theme';
import type { Action } from '@/hooks/use-async-action';
import { Badge } from './badge';
import { BottomSheet } from './bottom-sheet';
import { Column } from './layout';
import { ListRow } from './list-row';
import { IconTile } from './tiles';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: SolidIconName;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress: Action;
}

export type MenuEntry = MenuItem | false | undefined;

interface MenuItemsProps {
  /** A false or undefined entry is skipped, so an item can be conditional. */
  items: MenuEntry[];
  /** Called after an item's action has succeeded. */
  onClose: () => void;
}

export function MenuItems({ items, onClose }: MenuItemsProps): ReactElement {
  return (
    <Column gap="none">
      {items.map(
        (item, index) =>
          item && (
            <ListRow
              key={index}
              title={item.title}
              subtitle={item.subtitle}
              leading={
                <IconTile icon={item.icon} color={item.isDestructive ? colors.danger : undefined} />
              }
              trailing={
                item.isSelected ? (
                  <Badge label="Selected" icon="check" color={colors.accent} />
                ) : null
              }
              onPress={async () => {
                await item.onPress();
                onClose();
              }}
            />
          ),
      )}
    </Column>
  );
}

/** A list of actions or choices. */
export function MenuSheet({
  title,
  items,
  onClose,
}: MenuItemsProps & { title: string }): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <MenuItems items={items} onClose={onClose} />
    </BottomSheet>
  );
}
