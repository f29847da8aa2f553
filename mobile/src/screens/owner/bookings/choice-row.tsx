import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/form/field-frame';
import { ListRow } from '@/components/ui/list-row';
import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { IconTile } from '@/components/ui/tiles';
import type { SolidIconName } from '@/constants/icon-names';
import { colors } from '@/constants/theme';

export const DRAWING_WIDTH = 60;

interface ChoiceRowProps {
  /** The sheet's title, and the row's while no item is selected. */
  prompt: string;
  icon: SolidIconName;
  /** Replaces the tile of `icon`. */
  drawing?: ReactElement;
  items: MenuItem[];
  errorMessage?: string;
  /** Replaces opening the sheet. */
  onPress?: () => void;
}

/** Shows the selected one of `items`, and opens a sheet with all of them. */
export function ChoiceRow({
  prompt,
  icon,
  drawing,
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
        leading={
          <View style={styles.leading}>
            {drawing ?? (
              <IconTile icon={icon} color={errorMessage ? colors.danger : colors.textMuted} />
            )}
          </View>
        }
        onPress={onPress ?? (() => setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <MenuSheet title={prompt} items={items} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  leading: { width: DRAWING_WIDTH, alignItems: 'center' },
});
