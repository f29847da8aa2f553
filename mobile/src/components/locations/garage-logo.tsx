import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Media } from '@/api/schema.generated';
import { InitialsTile } from '@/components/ui/tiles';
import { colors, radii, sizes } from '@/constants/theme';
import { useAppRuntime } from '@/context/app-runtime';

/** A tile with the uncropped logo, or with the initials of `name` if none loads. */
export function GarageLogo({ name, logo }: { name: string; logo: Media | null }): ReactElement {
  const { apiUrl } = useAppRuntime().services;
  const [failedUrl, setFailedUrl] = useState<string>();
  if (!logo || logo.thumbnailUrl === failedUrl) {
    return <InitialsTile name={name} />;
  }
  return (
    <Image
      accessibilityLabel={`${name} logo`}
      source={{ uri: apiUrl + logo.thumbnailUrl, cacheKey: logo.id }}
      recyclingKey={logo.id}
      contentFit="contain"
      onError={() => setFailedUrl(logo.thumbnailUrl)}
      style={styles.tile}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceElevated,
  },
});
