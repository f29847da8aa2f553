import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUnreadCount } from '@/api/notifications';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { maxFontScales } from '@/constants/theme';
import { useCurrentUser } from '@/context/account-context';
import { getInitials } from '@/lib/text';

/** The header of a tab, with the buttons for Notifications and Profile. */
export function TabHeader(
  props: Pick<ScreenHeaderProps, 'title' | 'subtitle' | 'segments' | 'isFullWidth' | 'children'>,
): ReactElement {
  const navigation = useNavigation();
  const { name } = useCurrentUser();
  const unreadCount = useUnreadCount();
  const initials = (
    <Text variant="label" maxFontSizeMultiplier={maxFontScales.tile}>
      {getInitials(name)}
    </Text>
  );
  return (
    <ScreenHeader
      isRoot
      actions={
        <>
          <IconButton
            icon="bell"
            label="Notifications"
            unreadCount={unreadCount}
            onPress={() => navigation.navigate('Notifications')}
          />
          <IconButton
            icon={initials}
            label="Profile"
            onPress={() => navigation.navigate('Profile')}
          />
        </>
      }
      {...props}
    />
  );
}
