import { Image, type ImageSource } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Media } from '@/api/schema.generated';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useAppRuntime } from '@/context/app-runtime';
import { useIsOnline } from '@/hooks/use-device-state';

interface MediaImageProps {
  media: Media;
  variant: 'thumbnail' | 'full';
  label?: string;
}

/** The cache key omits the signature, which changes daily. */
function createSource(apiUrl: string, signedUrl: string): ImageSource {
  return { uri: apiUrl + signedUrl, cacheKey: signedUrl.split('?')[0] };
}

/** An uploaded image that fills its parent. */
export function MediaImage({ media, variant, label = '' }: MediaImageProps): ReactElement {
  const { apiUrl } = useAppRuntime().services;
  const isFull = variant === 'full';
  // A failed load is repeated with a new signature or after reconnecting.
  const attemptKey = `${media.url} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);

  if (failedAttemptKey === attemptKey) {
    return (
      <Column gap="xs" align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name="cloud-off" color={colors.textMuted} />
        <Text variant="caption" isCentered>
          Couldn’t load
        </Text>
      </Column>
    );
  }
  return (
    <Image
      accessibilityLabel={label}
      source={createSource(apiUrl, isFull ? media.url : media.thumbnailUrl)}
      placeholder={isFull ? createSource(apiUrl, media.thumbnailUrl) : null}
      contentFit={isFull ? 'contain' : 'cover'}
      placeholderContentFit="contain"
      onError={() => setFailedAttemptKey(attemptKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}
