import { type ReactElement, useRef } from 'react';
import { type FlatList, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ThreadAccess, useMarkMessagesRead, useMessages } from '@/api/messages';
import type { CustomerJob, Job, ThreadMessage } from '@/api/schema.generated';
import type { ApiQuery } from '@/api/use-api-query';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useReadReceipt } from '@/hooks/use-read-receipt';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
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
  timeZone,
}: {
  access: ThreadAccess;
  timeZone: string;
}): ReactElement {
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const query = useMessages(access);
  const party = access.isStaff ? 'staff' : 'customer';
  const markMessagesRead = useMarkMessagesRead(access);
  const newestUnreadMessage = query.data?.find(({ sender, isRead }) => sender !== party && !isRead);
  useReadReceipt(newestUnreadMessage?.id, (lastMessageId) => markMessagesRead({ lastMessageId }));
  return (
    <QueryState query={query}>
      {(messages) => (
        <>
          <MessageList
            ref={listRef}
            query={query}
            messages={messages}
            party={party}
            timeZone={timeZone}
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
        <QueryState query={jobQuery}>
          {(job) => <ThreadContent access={access} timeZone={job.timeZone} />}
        </QueryState>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
