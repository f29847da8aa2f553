import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useCustomerJob } from '@/api/customer-jobs';
import { ThreadView } from '@/components/messages/thread-view';
import { isLinkError, LinkErrorScreen } from './link-error-screen';

/** The `Tracking` screen below this one holds the live subscription and is the target of Back. */
export function TrackingMessagesScreen({
  route,
}: StaticScreenProps<{ token: string }>): ReactElement {
  const { token } = route.params;
  const navigation = useNavigation();
  const jobQuery = useCustomerJob({ token });

  // A deep link or a browser reload opens this route without `Tracking`.
  useEffect(() => {
    if (navigation.getState()?.routes.every(({ name }) => name !== 'Tracking')) {
      navigation.dispatch(StackActions.replace('Tracking', { token }));
      navigation.dispatch(StackActions.push('TrackingMessages', { token }));
    }
  }, [navigation, token]);

  if (isLinkError(jobQuery.error)) {
    return <LinkErrorScreen error={jobQuery.error} sender="the garage" />;
  }
  return <ThreadView access={{ token }} jobQuery={jobQuery} title={jobQuery.data?.garageName} />;
}
