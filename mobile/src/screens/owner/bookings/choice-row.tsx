import { type ReactElement, useState } from 'react';
import { FieldError } from '@/components/form/field-frame';
import { ListRow } from '@/components/ui/list-row';
import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { IconTile } from '@/components/ui/tiles';
import type { SolidIconName } from '@/constants/icon-names';
import { colors } from '@/constants/theme';

interface ChoiceRowProps {
  /** The sheet's title, and the row's while no item is selected. */
  prompt: string;
  icon: SolidIconName;
  items: MenuItem[];
  errorMessage?: string;
  /** Replaces opening the sheet. */
  onPress?: () => void;
}

/** Shows the selected one of `items`, and opens a sheet with all of them. */
export function ChoiceRow({
  prompt,
  icon,
  items,
  errorMessage,
  onPress,
}: ChoiceRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedItem = items.find((item) => item.isSelected);
  return (
    <>
      <ListRow
        title={selectedItem?.title ?? prompt}
        subtitle={errorMessage ? <FieldError message={errorMessage} /> : selectedItem?.subtitle}
        leading={<IconTile icon={icon} color={errorMessage ? colors.danger : colors.accent} />}
        onPress={onPress ?? (() => setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <MenuSheet title={prompt} items={items} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
