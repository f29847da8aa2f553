import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Media } from '@/api/schema.generated';
import type { ReceiptChange } from '@/api/service-records';
import type { FieldProps } from '@/components/form/field-frame';
import { AddPhotoButton } from '@/components/photos/add-photo-button';
import { MediaImage } from '@/components/photos/media-image';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { colors, radii } from '@/constants/theme';

export function ReceiptField<Values extends FieldValues>({
  savedReceipt,
  label,
  ...fieldProps
}: FieldProps<Values> & { savedReceipt?: Media | null }): ReactElement {
  const { field } = useController(fieldProps);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const change: ReceiptChange = field.value;
  const media = change === undefined ? savedReceipt : null;

  if (!change && !media) {
    return (
      <AddPhotoButton
        label="Add receipt"
        purpose="Baylight uses the camera to keep the receipt with this entry."
        recoveryTarget="receipt"
        onPick={field.onChange}
      />
    );
  }
  return (
    <>
      <ListCard>
        <ListRow
          title={label}
          subtitle={media ? 'Tap to view' : 'Added when you save'}
          leading={
            <View style={styles.thumbnail}>
              {media ? (
                <MediaImage media={media} variant="thumbnail" />
              ) : (
                <Image accessibilityLabel="" source={change} style={StyleSheet.absoluteFill} />
              )}
            </View>
          }
          control={
            <IconButton icon="x" label="Remove receipt" onPress={() => void field.onChange(null)} />
          }
          onPress={media ? () => setSelectedId(media.id) : undefined}
        />
      </ListCard>
      {media && (
        <PhotoViewer
          photos={[{ id: media.id, media, caption: label }]}
          selectedId={selectedId}
          onSelect={setSelectedId}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 64,
    height: 64,
    overflow: 'hidden',
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceElevated,
  },
});
