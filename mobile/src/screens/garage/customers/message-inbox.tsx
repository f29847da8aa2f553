import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMessageThreads } from '@/api/messages';
import type { MessageThread } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatElapsedTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { formatModelAndPlate } from '@/lib/vehicles';

const NO_THREADS = {
  icon: 'comments',
  title: 'No messages yet',
  message: 'Conversations with customers appear here. Start one from a job card.',
} as const;

function ThreadRow({ thread }: { thread: MessageThread }): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { vehicle, staffFirstName, text, unreadCount } = thread;
  return (
    <ListRow
      title={thread.customerName}
      subtitle={
        <>
          <Text variant="caption">
            {joinDetails(formatModelAndPlate(vehicle), formatElapsedTime(thread.sentAt, now))}
          </Text>
          <Text variant={unreadCount > 0 ? 'captionStrong' : 'caption'} numberOfLines={2}>
            {staffFirstName ? `${staffFirstName}: ${text}` : text}
          </Text>
        </>
      }
      leading={<VehicleDrawing vehicle={vehicle} width={60} />}
      trailing={unreadCount > 0 && <Badge label={`${unreadCount} new`} color={colors.accent} />}
      onPress={() => navigation.navigate('JobMessages', { jobId: thread.id })}
    />
  );
}

export function MessageInbox(): ReactElement {
  const query = useMessageThreads(useSelectedLocation()?.id);
  return (
    <PagedList
      query={query}
      isDivided
      emptyState={NO_THREADS}
      renderItem={(thread) => <ThreadRow thread={thread} />}
    />
  );
}
