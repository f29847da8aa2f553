import { type ReactElement, useRef } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ThreadAccess, useMarkMessagesRead, useMessages } from '@/api/messages';
import type { CustomerJob, Job, ThreadMessage } from '@/api/schema.generated';
import type { ApiQuery } from '@/api/use-api-query';
import { UnreachableBanner } from '@/components/customers/unreachable-banner';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { spacing } from '@/constants/theme';
import { useReadReceipt } from '@/hooks/use-read-receipt';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { KeyboardAvoidingView } from '@/platform/keyboard-controller';
import { MessageComposer } from './message-composer';
import { MessageList } from './message-list';

interface ThreadViewProps {
  access: ThreadAccess;
  jobQuery: ApiQuery<Job | CustomerJob>;
  /** The name of the other party. */
  title: string | undefined;
}

function ThreadContent({
  access,
  job,
}: {
  access: ThreadAccess;
  job: Job | CustomerJob;
}): ReactElement {
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const query = useMessages(access);
  const party = access.isStaff ? 'staff' : 'customer';
  const unreachableReason = 'unreachableReason' in job ? job.unreachableReason : null;
  const markMessagesRead = useMarkMessagesRead(access);
  const newestUnreadMessage = query.data?.find(({ sender, isRead }) => sender !== party && !isRead);
  useReadReceipt(newestUnreadMessage?.id, (lastMessageId) => markMessagesRead({ lastMessageId }));
  return (
    <QueryState query={query} shape="thread">
      {(messages) => (
        <>
          {unreachableReason && (
            <View style={styles.banner}>
              <UnreachableBanner reason={unreachableReason} />
            </View>
          )}
          <MessageList
            ref={listRef}
            query={query}
            messages={messages}
            party={party}
            isRecipientReachable={!unreachableReason}
            timeZone={job.timeZone}
          />
          <MessageComposer
            access={access}
            onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </>
      )}
    </QueryState>
  );
}

/** A job's message thread, shared by staff, the owner and the tracking link. */
export function ThreadView({
  access,
  jobQuery,
  title = 'Messages',
}: ThreadViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const subtitle =
    jobQuery.data && joinDetails(jobQuery.data.number, formatVehicleName(jobQuery.data.vehicle));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen header={<ScreenHeader title={title} subtitle={subtitle} />}>
        <QueryState query={jobQuery} shape="thread">
          {(job) => <ThreadContent access={access} job={job} />}
        </QueryState>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
