import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { announceMessage } from '@/platform/screen-reader';
import { Column, type LayoutProps } from './layout';

/** Screen readers speak its changes. iOS ignores `aria-live`, so it gets each new `announcement`. */
export function LiveRegion({
  announcement,
  ...props
}: LayoutProps & { announcement: string }): ReactElement {
  const navigation = useNavigation();
  const previousAnnouncementRef = useRef(announcement);

  useEffect(() => {
    const hasChanged = announcement !== previousAnnouncementRef.current;
    previousAnnouncementRef.current = announcement;
    if (hasChanged && Platform.OS === 'ios' && navigation.isFocused()) {
      announceMessage(announcement);
    }
  }, [announcement, navigation]);

  return <Column gap="none" aria-live="polite" collapsable={false} {...props} />;
}
