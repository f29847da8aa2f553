import { Image } from 'expo-image';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import type { Command } from '@/offline/commands';
import { useStoredPhotoUri } from '@/offline/use-pending-photos';
import { MediaImage } from './media-image';
import type { ViewerPhoto } from './photo-viewer';
import { UploadStatus } from './upload-status';

export function PhotoGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <View key={tile.key} style={styles.cell}>
            {tile}
          </View>
        ))}
    </View>
  );
}

function TileFooter({
  caption,
  status,
}: {
  caption?: string | null;
  status?: ReactNode;
}): ReactElement | null {
  if (!caption && !status) {
    return null;
  }
  return (
    <Column gap="xs" style={styles.footer}>
      {status}
      {Boolean(caption) && (
        <Text variant="caption" color={colors.text} numberOfLines={2}>
          {caption}
        </Text>
      )}
    </Column>
  );
}

interface PhotoTileProps {
  photo: ViewerPhoto;
  status?: ReactNode;
  onPress: () => void;
}

export function PhotoTile({ photo, status, onPress }: PhotoTileProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <View style={styles.image}>
        <MediaImage media={photo.media} variant="thumbnail" label="Photo" />
      </View>
      <TileFooter caption={photo.caption} status={status} />
    </Touchable>
  );
}

export function PendingPhotoTile({ command }: { command: Command<'add_job_photo'> }): ReactElement {
  const uri = useStoredPhotoUri(command.fileName);
  return (
    <View style={styles.tile}>
      <Image accessibilityLabel="Photo" source={uri} style={styles.image} />
      <TileFooter caption={command.body.caption} status={<UploadStatus commandId={command.id} />} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  image: { width: '100%', aspectRatio: 4 / 3, backgroundColor: colors.surfaceElevated },
  footer: { padding: spacing.sm },
});
