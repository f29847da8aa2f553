import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, readableWidth, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-device-state';
import { Banner } from './banner';

interface ScreenProps {
  header?: ReactNode;
  /** A `ScrollContent` or `PagedList`, optionally followed by an `ActionBar`. */
  children: ReactNode;
}

export function Screen({ header, children }: ScreenProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View style={styles.screen}>
      {header}
      <View style={styles.body}>
        {!isOnline && (
          <View style={styles.banner}>
            <Banner icon="cloud-off" color={colors.warning} message="You’re offline." />
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { ...readableWidth, flex: 1 },
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
