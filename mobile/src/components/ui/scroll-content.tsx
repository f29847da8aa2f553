import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useRefreshControl } from './use-refresh-control';

/** The scrolling body of a screen that is neither a list nor a form. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const refreshControl = useRefreshControl();
  const paddingBottom = spacing.lg + useBottomInset();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
});
