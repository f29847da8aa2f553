import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { JobPhoto } from '@/api/schema.generated';
import { ZoomView } from '@/components/gestures/gesture-views';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Overlay } from '@/components/ui/overlay';
import { OverlayHeader } from '@/components/ui/overlay-header';
import { Text } from '@/components/ui/text';
import { colors, readableWidth, spacing } from '@/constants/theme';
import { PhotoImage } from './photo-image';

export type ViewerPhoto = Pick<JobPhoto, 'id' | 'media' | 'caption'>;
export type QueuedPhoto = Omit<ViewerPhoto, 'media'> & { fileName: string };

interface PhotoViewerProps<Photo> {
  photos: Photo[];
  /** The viewer is closed while no photo has this ID. */
  selectedId: string | null;
  onSelect: (id: string | null) => void;
  renderControls?: (photo: Photo) => ReactNode;
}

function renderPhoto(photo: ViewerPhoto | QueuedPhoto | undefined): ReactNode {
  return photo && <PhotoImage photo={photo} variant="full" label={photo.caption ?? 'Photo'} />;
}

export function PhotoViewer<Photo extends ViewerPhoto | QueuedPhoto>({
  photos,
  selectedId,
  onSelect,
  renderControls,
}: PhotoViewerProps<Photo>): ReactElement | null {
  const insets = useSafeAreaInsets();
  const index = photos.findIndex(({ id }) => id === selectedId);
  const photo = photos[index];
  if (!photo) {
    return null;
  }

  function getAdjacentPhoto(indexOffset: number): Photo | undefined {
    return photos.at((index + indexOffset) % photos.length);
  }

  function selectAdjacentPhoto(indexOffset: number): void {
    onSelect(getAdjacentPhoto(indexOffset)?.id ?? null);
  }

  const adjacentPages =
    photos.length > 1
      ? { previous: renderPhoto(getAdjacentPhoto(-1)), next: renderPhoto(getAdjacentPhoto(1)) }
      : undefined;

  return (
    <Overlay label="Photo viewer" position="center" onClose={() => onSelect(null)}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.viewer,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Row style={styles.bar}>
          <IconButton icon="x" label="Close photo" onPress={() => onSelect(null)} />
          <OverlayHeader style={styles.title}>
            <Text variant="section" role="heading">
              {photos.length > 1 ? `${index + 1} of ${photos.length}` : 'Photo'}
            </Text>
          </OverlayHeader>
          {photos.length > 1 && (
            <Row gap="sm">
              <IconButton
                icon="chevron-left"
                label="Previous photo"
                isRepeatable
                onPress={() => selectAdjacentPhoto(-1)}
              />
              <IconButton
                icon="chevron-right"
                label="Next photo"
                isRepeatable
                onPress={() => selectAdjacentPhoto(1)}
              />
            </Row>
          )}
        </Row>
        <Column key={photo.id} gap="none" isFlexible>
          <ZoomView adjacentPages={adjacentPages} onSwipe={selectAdjacentPhoto}>
            {renderPhoto(photo)}
          </ZoomView>
          <Column style={styles.bar}>
            {photo.caption !== null && <Text>{photo.caption}</Text>}
            {renderControls?.(photo)}
          </Column>
        </Column>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.background },
  title: { flex: 1 },
  bar: { ...readableWidth, padding: spacing.lg },
});
