import { type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { KEYBOARD_DISMISS_MODE } from '@/constants/gestures';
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
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <TabScrollReset scrollRef={scrollRef} />
      {children}
    </ScrollView>
  );
}

interface VirtualizedContentProps<Item> {
  header: ReactElement;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  footer: ReactElement;
}

/** A `ScrollContent` that mounts only the `items` near its viewport. */
export function VirtualizedContent<Item extends { id: string }>({
  header,
  items,
  renderItem,
  footer,
}: VirtualizedContentProps<Item>): ReactElement {
  const refreshControl = useRefreshControl();
  const paddingBottom = useScrollBottomPadding();
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      maxToRenderPerBatch={4}
      windowSize={7}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.section}
      ListFooterComponent={footer}
      ListFooterComponentStyle={[styles.section, styles.footer]}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
  section: { gap: spacing.md },
  footer: { flexGrow: 1 },
});
