import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { TabHeader } from '@/components/account/tab-header';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { inputStyles } from '@/components/ui/input-styles';
import type { ScreenHeaderProps } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors } from '@/constants/theme';
import { useIsAdmin } from '@/context/account-context';
import { useIsWideWindow } from '@/hooks/use-is-wide-window';
import { AccountSheet } from './account-sheet';
import { LocationSwitcher } from './location-switcher';

export const SEARCH_PLACEHOLDER = 'Plate, customer, job or invoice';

/** A button with the appearance of a `SearchField`. */
function SearchFieldButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label="Search" onPress={onPress} style={inputStyles.box}>
      <Icon name="search" color={colors.textMuted} />
      <Text color={colors.textMuted} numberOfLines={1} isFlexible>
        {SEARCH_PLACEHOLDER}
      </Text>
    </Touchable>
  );
}

interface GarageTabHeaderProps extends Pick<ScreenHeaderProps, 'title' | 'segments'> {
  /** Follows the search field, which only a wide window has. */
  wideActions?: ReactNode;
}

export function GarageTabHeader({ wideActions, ...props }: GarageTabHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const isWide = useIsWideWindow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSearch = (): void => navigation.navigate('Search');
  const sheetAction = { label: 'Profile and settings', onPress: () => setIsSheetOpen(true) };
  return (
    <>
      <TabHeader
        // The side menu of a wide window has the location switcher.
        subtitle={!isWide && <LocationSwitcher />}
        center={isWide && <SearchFieldButton onPress={openSearch} />}
        isFullWidth={isWide}
        actions={
          isWide ? wideActions : <IconButton icon="search" label="Search" onPress={openSearch} />
        }
        avatarAction={isAdmin ? sheetAction : undefined}
        {...props}
      />
      {isSheetOpen && isAdmin && <AccountSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
