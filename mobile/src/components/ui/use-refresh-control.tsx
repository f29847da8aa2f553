import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';

/** Pull to refresh, which refetches every mounted query. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient();
  const { runAction, isPending } = useAsyncAction(() =>
    queryClient.refetchQueries({ type: 'active' }),
  );
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runAction}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceElevated}
    />
  );
}
