import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, readableWidth } from '@/constants/theme';
import { HasFloatingButtonContext } from './floating-button';
import { SyncStatus } from './sync-status';

interface ScreenProps {
  header?: ReactNode;
  floatingButton?: ReactNode;
  /** Removes the readable-width limit, for a board or columns. */
  isFullWidth?: boolean;
  /** A `ScrollContent` or `PagedList`, optionally followed by an `ActionBar`. */
  children: ReactNode;
}

export function Screen({
  header,
  floatingButton,
  isFullWidth,
  children,
}: ScreenProps): ReactElement {
  return (
    <View style={styles.screen}>
      {header}
      <View style={[styles.body, !isFullWidth && readableWidth]}>
        <SyncStatus />
        <HasFloatingButtonContext value={Boolean(floatingButton)}>
          {children}
        </HasFloatingButtonContext>
        {floatingButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
});
