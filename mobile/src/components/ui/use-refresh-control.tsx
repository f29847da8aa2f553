import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { PUSH_REGISTRATION_RESOURCE } from '@/api/query-keys';
import { colors } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';

/** Pull to refresh, which refetches every mounted query. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient();
  const { runAction, isPending } = useAsyncAction(() =>
    queryClient.refetchQueries({
      type: 'active',
      // The registration waits for the permission prompt and the push service.
      predicate: ({ queryKey }) => queryKey[0] !== PUSH_REGISTRATION_RESOURCE,
    }),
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
