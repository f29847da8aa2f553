import { openSettings } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useAppRuntime } from '@/context/app-runtime';
import { usePreferences } from '@/hooks/use-preferences';
import { showWarningToast } from '@/lib/toasts';
import type { PhotoSource, PickResult } from '@/platform/app-services';
import type { PhotoTarget } from '@/stores/preferences-store';

interface AddPhotoButtonProps {
  label: string;
  /** The one-sentence camera rationale, shown before the system's permission dialog. */
  purpose: string;
  variant?: ButtonProps['variant'];
  /** How many library photos can be selected at once. Defaults to 1. */
  maxCount?: number;
  /** Receives the photos if the app restarts while the picker is open. */
  recoveryTarget: PhotoTarget;
  onPick: (...temporaryUris: string[]) => unknown;
}

function PhotoSourceSheet({
  label,
  purpose,
  maxCount = 1,
  recoveryTarget,
  onPick,
  onClose,
}: AddPhotoButtonProps & { onClose: () => void }): ReactElement {
  const { photoGateway } = useAppRuntime().services;
  const [status, setStatus] = useState<PickResult['status'] | null>(null);
  const [{ recoveredPhoto }, updatePreferences] = usePreferences();

  async function submitPhotos(uris: string[]): Promise<void> {
    updatePreferences({ recoveredPhoto: undefined });
    onClose();
    await onPick(...uris);
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    updatePreferences({ photoRecoveryTarget: recoveryTarget });
    const result = await photoGateway
      .pickPhotos(source, maxCount)
      .finally(() => updatePreferences({ photoRecoveryTarget: undefined }));
    setStatus(result.status);
    if (result.status !== 'picked') {
      return;
    }
    if (result.uris.length > maxCount) {
      showWarningToast(`That’s too many photos. Choose up to ${maxCount}.`);
      return;
    }
    await submitPhotos(result.uris);
  }

  return (
    <BottomSheet title={label} subtitle={purpose} onClose={onClose}>
      {status === 'denied' && (
        <Banner
          icon="camera-off"
          color={colors.warning}
          message="Camera access is off. Choose a photo from your library, or allow the camera in Settings."
          isAnnounced
        />
      )}
      {status === 'unreadable' && (
        <Banner
          icon="alert-circle"
          color={colors.danger}
          message="That photo can’t be opened. Choose another one."
          isAnnounced
        />
      )}
      <Column gap="none">
        {recoveredPhoto?.target === recoveryTarget && (
          <ListRow
            title="Use your last photo"
            subtitle="From before Baylight restarted"
            leading={<IconTile icon="clock-rotate-left" color={colors.accent} />}
            onPress={() => submitPhotos([recoveredPhoto.uri])}
          />
        )}
        <ListRow
          title="Take a photo"
          leading={<IconTile icon="camera" />}
          onPress={() => pickPhotos('camera')}
        />
        <ListRow
          title="Choose from library"
          leading={<IconTile icon="images" color={colors.cyan} />}
          onPress={() => pickPhotos('library')}
        />
        {status === 'denied' && (
          <ListRow
            title="Open Settings"
            leading={<IconTile icon="gear" />}
            onPress={openSettings}
          />
        )}
      </Column>
    </BottomSheet>
  );
}

export function AddPhotoButton(props: AddPhotoButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={props.label}
        icon="camera"
        variant={props.variant ?? 'tinted'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PhotoSourceSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
