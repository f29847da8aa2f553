import { type ReactElement, type ReactNode, useRef } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '@/api/use-api-query';
import { KEYBOARD_DISMISS_MODE } from '@/constants/gestures';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { colors, spacing } from '@/constants/theme';
import { Button } from './button';
import { ListCardItem } from './card';
import { useScrollBottomPadding } from './floating-button';
import { Column } from './layout';
import type { LoadingSkeletonProps } from './loading-skeleton';
import { QueryState } from './query-state';
import { ScrollContent } from './scroll-content';
import { StateMessage, type StateMessageProps } from './state-message';
import { TabScrollReset } from './tab-scroll-reset';
import { useRefreshControl } from './use-refresh-control';

/** The empty state of a search. */
export const NO_MATCHES: StateMessageProps = {
  icon: 'magnifying-glass',
  color: colors.textMuted,
  title: 'No matches',
  message: 'Check the spelling, or try fewer letters.',
};

interface PagedListProps<Item> extends Pick<LoadingSkeletonProps, 'shape'> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState: StateMessageProps;
  /** Renders the items, which are `ListRow`s, in one card. */
  isDivided?: boolean;
  /** Stays above the list, such as filter `Chips`. */
  toolbar?: ReactNode;
  /** Whether a search or filter is active. When false, an empty list hides `toolbar`. */
  isFiltered?: boolean;
  /** Scrolls with the items. It also shows above the empty, error and offline states. */
  header?: ReactNode;
}

/** A virtualized list with paging, pull to refresh and all query states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  isDivided,
  toolbar,
  isFiltered,
  header,
  shape,
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl();
  const paddingTop = toolbar ? spacing.sm : spacing.lg;
  const paddingBottom = useScrollBottomPadding();
  const listRef = useRef<FlatList<Item>>(null);
  // Placeholder data belongs to the previous filter.
  const hasNoRecords = isFiltered === false && query.data?.length === 0 && !query.isPlaceholderData;

  function loadNextPage(): void {
    // Fetching a page during a refetch would cancel the refetch and keep outdated items.
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  const footer = query.isFetchingNextPage ? (
    <ActivityIndicator color={colors.accent} accessibilityLabel="Loading more" />
  ) : (
    <Button label="Load more" variant="secondary" onPress={loadNextPage} />
  );

  const isUnavailable = query.data === undefined && (query.isError || query.isPaused);
  const content = (
    <QueryState query={query} shape={shape}>
      {(items) =>
        items.length === 0 ? (
          <ScrollContent>
            {header}
            <StateMessage {...emptyState} />
          </ScrollContent>
        ) : (
          <FlatList
            ref={listRef}
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) =>
              isDivided ? (
                <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
                  {renderItem(item)}
                </ListCardItem>
              ) : (
                <View style={styles.item}>{renderItem(item)}</View>
              )
            }
            ListHeaderComponent={header ? <Column style={styles.item}>{header}</Column> : null}
            ListFooterComponent={query.hasNextPage ? footer : null}
            ListFooterComponentStyle={isDivided ? styles.footer : undefined}
            onEndReached={loadNextPage}
            keyboardDismissMode={KEYBOARD_DISMISS_MODE}
            keyboardShouldPersistTaps="handled"
            windowSize={LIST_WINDOW_SIZE}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
          />
        )
      }
    </QueryState>
  );

  return (
    <>
      <TabScrollReset scrollRef={listRef} />
      {Boolean(toolbar) && !hasNoRecords && <Column style={styles.toolbar}>{toolbar}</Column>}
      {isUnavailable ? (
        <ScrollContent>
          {header}
          {content}
        </ScrollContent>
      ) : (
        content
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  content: { paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.md },
  item: { paddingBottom: spacing.md },
});
