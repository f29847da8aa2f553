import { NavigationContext } from '@react-navigation/native';
import type { QueryObserverBaseResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, use } from 'react';
import { hasErrorCode } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-messages';
import { colors } from '@/constants/theme';
import { LoadingSkeleton, type LoadingSkeletonProps } from './loading-skeleton';
import { StateMessage } from './state-message';

interface QueryStateProps<Data> extends LoadingSkeletonProps {
  query: QueryObserverBaseResult<Data>;
  children: (data: Data) => ReactNode;
}

function NotFoundMessage({ error }: { error: unknown }): ReactElement {
  const navigation = use(NavigationContext);
  const isExpired = hasErrorCode(error, 'TRACKING_LINK_EXPIRED');
  return (
    <StateMessage
      icon={isExpired ? 'link-slash' : 'magnifying-glass'}
      color={colors.textMuted}
      title={isExpired ? 'This link has expired' : 'We can’t find that'}
      message={getErrorMessage(error)}
      action={
        navigation?.canGoBack()
          ? { label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() }
          : undefined
      }
    />
  );
}

/** Renders `children` with the query's data, or its loading, offline, error or not-found state. */
export function QueryState<Data>({
  query,
  children,
  ...skeletonProps
}: QueryStateProps<Data>): ReactNode {
  // Checked before the data, so that a record to which access was lost is no longer shown.
  if (hasErrorCode(query.error, 'NOT_FOUND', 'FORBIDDEN', 'TRACKING_LINK_EXPIRED')) {
    return <NotFoundMessage error={query.error} />;
  }
  // Placeholder data belongs to the previous filter, and offline nothing would replace it.
  if (query.data !== undefined && !(query.isPlaceholderData && query.isPaused)) {
    return children(query.data);
  }
  if (query.isPaused) {
    return (
      <StateMessage
        icon="wifi"
        color={colors.warning}
        title="Not downloaded yet"
        message="It will load as soon as you’re back online."
      />
    );
  }
  if (query.error) {
    return (
      <StateMessage
        icon="triangle-exclamation"
        color={colors.danger}
        title="Couldn’t load this"
        message={getErrorMessage(query.error)}
        action={{
          label: 'Retry',
          icon: 'refresh-cw',
          variant: 'secondary',
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  return <LoadingSkeleton {...skeletonProps} />;
}
