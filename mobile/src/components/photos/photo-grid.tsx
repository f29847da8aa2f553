import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { PhotoImage } from './photo-image';
import type { QueuedPhoto, ViewerPhoto } from './photo-viewer';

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
  photo: ViewerPhoto | QueuedPhoto;
  status?: ReactNode;
  onPress: () => void;
}

export function PhotoTile({ photo, status, onPress }: PhotoTileProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <View style={styles.image}>
        <PhotoImage photo={photo} variant="thumbnail" label="Photo" />
      </View>
      <TileFooter caption={photo.caption} status={status} />
    </Touchable>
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
