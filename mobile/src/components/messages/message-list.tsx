import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ThreadMessage, ThreadParty } from '@/api/schema.generated';
import type { PagedQuery } from '@/api/use-api-query';
import { Button } from '@/components/ui/button';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateMessage } from '@/components/ui/state-message';
import { spacing } from '@/constants/theme';
import { MessageRow } from './message-row';

/** A new message scrolls into view only within 80 points of the newest one. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

const EMPTY_MESSAGE_BY_PARTY: Record<ThreadParty, string> = {
  staff: 'Send a question or an update. The customer can reply in the app or from their link.',
  customer: 'Ask the garage anything about this repair.',
};

interface MessageListProps {
  ref: Ref<FlatList<ThreadMessage>>;
  query: PagedQuery<ThreadMessage>;
  /** Newest first. */
  messages: ThreadMessage[];
  party: ThreadParty;
  isRecipientReachable: boolean;
  timeZone: string;
}

/** An inverted list, so the newest message stays above the composer when the keyboard opens. */
export function MessageList({
  ref,
  query,
  messages,
  party,
  isRecipientReachable,
  timeZone,
}: MessageListProps): ReactElement {
  const newestOutgoingMessage = messages.find((message) => message.sender === party);
  const unreadLabel = isRecipientReachable ? 'Sent' : 'Not read';

  function loadOlderMessages(): void {
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  if (messages.length === 0) {
    return (
      <ScrollContent>
        <StateMessage
          icon="comments"
          title="No messages yet"
          message={EMPTY_MESSAGE_BY_PARTY[party]}
        />
      </ScrollContent>
    );
  }
  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      renderItem={({ item, index }) => (
        <MessageRow
          message={item}
          previousMessage={messages[index + 1]}
          isOutgoing={item.sender === party}
          unreadLabel={item === newestOutgoingMessage ? unreadLabel : undefined}
          timeZone={timeZone}
        />
      )}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label="Show earlier messages"
            variant="link"
            isBusy={query.isFetchingNextPage}
            onPress={loadOlderMessages}
          />
        ) : null
      }
      onEndReached={loadOlderMessages}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
