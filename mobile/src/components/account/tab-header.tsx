import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUnreadCount } from '@/api/notifications';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { maxFontScales } from '@/constants/theme';
import { useCurrentUser } from '@/context/account-context';
import { getInitials } from '@/lib/text';

interface TabHeaderProps extends Omit<ScreenHeaderProps, 'isRoot'> {
  /** Replaces the avatar's default action, which opens Profile. */
  avatarAction?: { label: string; onPress: () => void };
}

/** The header of a tab. Its `actions` precede the Notifications button and the avatar. */
export function TabHeader({ actions, avatarAction, ...props }: TabHeaderProps): ReactElement {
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
          {actions}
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
            {...avatarAction}
          />
        </>
      }
      {...props}
    />
  );
}
