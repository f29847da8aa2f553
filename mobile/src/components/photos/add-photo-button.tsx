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
import type { PhotoSource, PickResult } from '@/platform/app-services';

interface AddPhotoButtonProps {
  label: string;
  /** The one-sentence camera rationale, shown before the system's permission dialog. */
  purpose: string;
  variant?: ButtonProps['variant'];
  onPick: (temporaryUri: string) => unknown;
}

function PhotoSourceSheet({
  label,
  purpose,
  onPick,
  onClose,
}: AddPhotoButtonProps & { onClose: () => void }): ReactElement {
  const { photoGateway } = useAppRuntime().services;
  const [status, setStatus] = useState<PickResult['status'] | null>(null);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await photoGateway.pickPhoto(source);
    setStatus(result.status);
    if (result.status === 'picked') {
      onClose();
      await onPick(result.uri);
    }
  }

  return (
    <BottomSheet title={label} subtitle={purpose} onClose={onClose}>
      {status === 'denied' && (
        <Banner
          icon="camera-off"
          color={colors.warning}
          message="Camera access is off. Choose a photo from your library, or allow the camera in Settings."
        />
      )}
      {status === 'unreadable' && (
        <Banner
          icon="alert-circle"
          color={colors.danger}
          message="That photo can’t be opened. Choose another one."
        />
      )}
      <Column gap="none">
        <ListRow
          title="Take a photo"
          leading={<IconTile icon="camera" />}
          onPress={() => pickPhoto('camera')}
        />
        <ListRow
          title="Choose from library"
          leading={<IconTile icon="images" color={colors.cyan} />}
          onPress={() => pickPhoto('library')}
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
