import { type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-device-state';
import { useCommandQueue, useQueueState } from '@/offline/use-command-queue';
import { Badge } from './badge';
import { Button } from './button';
import { FailedCommandCard } from './failed-command-card';
import { Column, Row } from './layout';
import { OfflineBanner } from './offline-banner';
import { OverlayStackContext } from './overlay-stack';
import { PromptCard } from './prompt-card';

export function PendingSyncBadge(): ReactElement {
  return (
    <Row>
      <Badge label="Pending sync" color={colors.warning} />
    </Row>
  );
}

/** The offline banner, and the oldest change that the server refused or failed to save. */
export function SyncStatus(): ReactElement {
  const queue = useCommandQueue();
  const isOnline = useIsOnline();
  const isStalled = useQueueState((state) => state.isStalled);
  const commandCount = useQueueState((state) => state.commands.length);
  const notice = useQueueState((state) => state.notices[0]);
  const uploadPauseMessage = useQueueState((state) => state.uploadPauseMessage);
  const isOffline = !isOnline || isStalled;
  const failedCommand = useQueueState((state) =>
    state.commands.find(({ id }) => state.failedCommandIds.has(id)),
  );
  // The account's loading screen is outside the navigator, and has no host for the card's dialog.
  const isFailureVisible = use(OverlayStackContext) !== null && failedCommand !== undefined;
  return (
    <>
      {isOffline && <OfflineBanner commandCount={commandCount} />}
      {isFailureVisible && !isOffline && !notice && (
        <Column style={styles.container}>
          <FailedCommandCard command={failedCommand} />
        </Column>
      )}
      {uploadPauseMessage !== null && commandCount > 0 && !isFailureVisible && !notice && (
        <Column style={styles.container}>
          <PromptCard
            icon="triangle-exclamation"
            color={colors.warning}
            title="Your photos are waiting on this device"
            message={uploadPauseMessage}
          >
            <Button
              label="Later"
              variant="secondary"
              isCompact
              onPress={() => queue?.dismissUploadPause()}
            />
            <Button
              label="Try again"
              variant="tinted"
              isCompact
              isFlexible
              onPress={() => queue?.resumeUploads()}
            />
          </PromptCard>
        </Column>
      )}
      {notice && (
        <Column style={styles.container}>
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
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
