import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii } from '@/constants/theme';
import { MediaImage } from './media-image';
import { PhotoViewer, type ViewerPhoto } from './photo-viewer';

interface PhotoThumbnailsProps {
  photos: ViewerPhoto[];
  /** Names what the photos show, for screen readers. */
  subject: string;
}

/** Small previews that open the viewer. */
export function PhotoThumbnails({ photos, subject }: PhotoThumbnailsProps): ReactElement | null {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  if (photos.length === 0) {
    return null;
  }
  return (
    <Row gap="sm" isWrapping>
      {photos.map(({ id, media }, index) => (
        <Touchable
          key={id}
          aria-label={`Photo ${index + 1} of ${subject}`}
          onPress={() => setSelectedId(id)}
          style={styles.thumbnail}
        >
          <MediaImage media={media} variant="thumbnail" />
        </Touchable>
      ))}
      <PhotoViewer photos={photos} selectedId={selectedId} onSelect={setSelectedId} />
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 96,
    height: 72,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceElevated,
  },
});
