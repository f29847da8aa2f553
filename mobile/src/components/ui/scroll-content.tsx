import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useScrollBottomPadding } from './floating-button';
import { TabScrollReset } from './tab-scroll-reset';
import { useRefreshControl } from './use-refresh-control';

/** The scrolling body of a screen that is neither a list nor a form. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const refreshControl = useRefreshControl();
  const paddingBottom = useScrollBottomPadding();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <TabScrollReset scrollRef={scrollRef} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
});
