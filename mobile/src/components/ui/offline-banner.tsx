import { notifyManager, type QueryCache, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useCallback, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { colors, maxFontScales, spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { formatElapsedTime } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

const TEXT_PROPS = {
  color: colors.warning,
  numberOfLines: 1,
  maxFontSizeMultiplier: maxFontScales.tile,
};

/** Returns the oldest `dataUpdatedAt` of the active queries, or null if none has data. */
function getOldestUpdateTime(queryCache: QueryCache): number | null {
  const updateTimes = queryCache
    .findAll({ type: 'active' })
    .map((query) => query.state.dataUpdatedAt)
    .filter((updateTime) => updateTime > 0);
  return updateTimes.length > 0 ? Math.min(...updateTimes) : null;
}

function useOldestUpdateTime(): number | null {
  const queryCache = useQueryClient().getQueryCache();
  // `batchCalls` defers the listener, because the cache also emits events during rendering.
  const subscribe = useCallback(
    (listener: () => void) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  );
  return useSyncExternalStore(subscribe, () => getOldestUpdateTime(queryCache));
}

function formatStatus(commandCount: number, isNarrow: boolean): string {
  if (commandCount === 0) {
    return 'You’re offline';
  }
  const pendingText = `${formatCount(commandCount, 'change')} will sync`;
  return isNarrow ? pendingText : `Offline · ${pendingText}`;
}

/** One line with the number of queued commands and the age of the cached data. */
export function OfflineBanner({ commandCount }: { commandCount: number }): ReactElement {
  const now = useCurrentTime();
  const updateTime = useOldestUpdateTime();
  const isNarrow = useIsNarrowWindow();
  return (
    <Row gap="sm" role="alert" accessible style={styles.banner}>
      <Icon name="cloud-off" size={14} color={colors.warning} />
      <Text variant="captionStrong" isFlexible {...TEXT_PROPS}>
        {formatStatus(commandCount, isNarrow)}
      </Text>
      {updateTime !== null && (
        <Text variant="caption" {...TEXT_PROPS}>
          Updated {formatElapsedTime(new Date(updateTime), now)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 32, paddingHorizontal: spacing.lg, backgroundColor: colors.warningSurface },
});
