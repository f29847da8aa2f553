import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-device-state';
import { formatCount } from '@/lib/text';
import { useCommandQueue, useQueueState } from '@/offline/use-command-queue';
import { Badge } from './badge';
import { Banner } from './banner';
import { Button } from './button';
import { Column, Row } from './layout';
import { PromptCard } from './prompt-card';

export function PendingSyncBadge(): ReactElement {
  return (
    <Row>
      <Badge label="Pending sync" color={colors.warning} />
    </Row>
  );
}

function formatOfflineMessage(commandCount: number): string {
  return commandCount === 0
    ? 'You’re offline.'
    : `You’re offline. ${formatCount(commandCount, 'change')} will sync when you’re back.`;
}

/** The offline banner, and the oldest notice about a change that the server refused. */
export function SyncStatus(): ReactElement | null {
  const queue = useCommandQueue();
  const isOnline = useIsOnline();
  const isStalled = useQueueState((state) => state.isStalled);
  const commandCount = useQueueState((state) => state.commands.length);
  const notice = useQueueState((state) => state.notices[0]);
  const isOffline = !isOnline || isStalled;
  if (!isOffline && !notice) {
    return null;
  }
  return (
    <Column style={styles.container}>
      {isOffline && (
        <Banner
          icon="cloud-off"
          color={colors.warning}
          message={formatOfflineMessage(commandCount)}
        />
      )}
      {notice && (
        <PromptCard
          icon="triangle-exclamation"
          color={colors.danger}
          title={`${notice.subject}: change not saved`}
          message={notice.message}
        >
          <Button
            label="Dismiss"
            variant="secondary"
            isCompact
            isFlexible
            onPress={() => queue?.dismissNotice(notice.id)}
          />
        </PromptCard>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
