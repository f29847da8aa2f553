import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, readableWidth } from '@/constants/theme';
import { SyncStatus } from './sync-status';

interface ScreenProps {
  header?: ReactNode;
  /** A `ScrollContent` or `PagedList`, optionally followed by an `ActionBar`. */
  children: ReactNode;
}

export function Screen({ header, children }: ScreenProps): ReactElement {
  return (
    <View style={styles.screen}>
      {header}
      <View style={styles.body}>
        <SyncStatus />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { ...readableWidth, flex: 1 },
});
