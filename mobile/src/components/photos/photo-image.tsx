import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Media } from '@/api/schema.generated';
import { useStoredPhotoUri } from '@/offline/use-pending-photos';
import { MediaImage } from './media-image';

interface PhotoImageProps<Photo> {
  photo: Photo;
  variant: 'thumbnail' | 'full';
  label: string;
}

function StoredImage({
  photo,
  variant,
  label,
}: PhotoImageProps<{ fileName: string }>): ReactElement {
  const uri = useStoredPhotoUri(photo.fileName);
  return (
    <Image
      accessibilityLabel={label}
      source={uri}
      contentFit={variant === 'full' ? 'contain' : 'cover'}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** An uploaded photo, or the local file of a queued one. It fills its parent. */
export function PhotoImage({
  photo,
  ...props
}: PhotoImageProps<{ media: Media } | { fileName: string }>): ReactElement {
  return 'media' in photo ? (
    <MediaImage media={photo.media} {...props} />
  ) : (
    <StoredImage photo={photo} {...props} />
  );
}
