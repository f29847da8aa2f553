import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '@/api/use-api-query';
import { colors, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { Button } from './button';
import { Column } from './layout';
import type { LoadingSkeletonProps } from './loading-skeleton';
import { QueryState } from './query-state';
import { ScrollContent } from './scroll-content';
import { StateMessage, type StateMessageProps } from './state-message';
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
  /** Stays above the list in every state, such as filter `Chips`. */
  toolbar?: ReactNode;
  /** Scrolls with the items. It also shows above the empty, error and offline states. */
  header?: ReactNode;
}

/** A virtualized list with paging, pull to refresh and all query states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  toolbar,
  header,
  shape,
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl();
  const paddingTop = toolbar ? spacing.md : spacing.lg;
  const paddingBottom = spacing.md + useBottomInset();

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
          <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
            ListHeaderComponent={header ? <Column style={styles.item}>{header}</Column> : null}
            ListFooterComponent={query.hasNextPage ? footer : null}
            onEndReached={loadNextPage}
            // A new first item must appear, not be inserted above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
          />
        )
      }
    </QueryState>
  );

  return (
    <>
      {Boolean(toolbar) && <Column style={styles.toolbar}>{toolbar}</Column>}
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
  item: { paddingBottom: spacing.md },
});
