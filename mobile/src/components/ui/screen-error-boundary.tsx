import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { colors } from '@/constants/theme';
import { Screen } from './screen';
import { ScreenHeader } from './screen-header';
import { ScrollContent } from './scroll-content';
import { StateMessage } from './state-message';

interface ScreenErrorBoundaryProps {
  /** A tab has no back button. */
  isTab?: boolean;
  children: ReactNode;
}

function ErrorScreen({ isTab, onReset }: { isTab?: boolean; onReset: () => void }): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  async function retryRender(): Promise<void> {
    // Cached data that caused the error would throw again before the refetch on mount. The screen's
    // queries are now inactive, and a restored query that no screen has read has no `queryFn`.
    await queryClient.refetchQueries({ predicate: ({ options }) => options.queryFn !== undefined });
    onReset();
  }

  return (
    <Screen header={<ScreenHeader title="Baylight" isRoot={isTab || !navigation.canGoBack()} />}>
      <ScrollContent>
        <StateMessage
          icon="triangle-exclamation"
          color={colors.danger}
          title="Something went wrong"
          message="We couldn’t show this screen. Everything you saved is safe."
          action={{ label: 'Retry', icon: 'refresh-cw', onPress: retryRender }}
        />
      </ScrollContent>
    </Screen>
  );
}

/** Replaces a screen that throws during rendering. For a navigator's `screenLayout`. */
export function ScreenErrorBoundary({ isTab, children }: ScreenErrorBoundaryProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ErrorBoundary
      // Retry on another screen refetches every query, so a failed screen renders again on focus.
      resetKeys={[isFocused]}
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorScreen isTab={isTab} onReset={resetErrorBoundary} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
