import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import * as yup from 'yup';
import { useUpdateJobPhoto } from '@/api/job-photos';
import type { Job, JobPhoto } from '@/api/schema.generated';
import { SwitchField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { Row } from '@/components/ui/layout';
import { colors, radii } from '@/constants/theme';
import { shortTextSchema } from '@/lib/field-schemas';
import { useEnqueueJobPhotos } from '@/offline/use-pending-photos';

const captionSchema = yup.object({ caption: shortTextSchema });
const newPhotoSchema = captionSchema.shape({ isShared: yup.boolean().required() });

interface PhotoSheetProps {
  job: Job;
  onClose: () => void;
}

export function NewPhotoSheet({
  job,
  temporaryUris,
  onClose,
}: PhotoSheetProps & { temporaryUris: string[] }): ReactElement {
  const enqueueJobPhotos = useEnqueueJobPhotos();
  const isSingle = temporaryUris.length === 1;
  const form = useAppForm({
    schema: newPhotoSchema,
    defaultValues: { caption: '', isShared: false },
    onSubmit: (body) =>
      enqueueJobPhotos(temporaryUris, { jobId: job.id, subject: job.number, body }),
    onSuccess: onClose,
  });
  // The photo itself is unsaved input, even while no field is edited.
  const guardedForm = { ...form, hasUnsavedChanges: true };
  return (
    <FormSheet
      title={isSingle ? 'New photo' : `${temporaryUris.length} new photos`}
      form={guardedForm}
      submitLabel={isSingle ? 'Save photo' : 'Save photos'}
      onClose={onClose}
    >
      <Row gap="sm" isWrapping>
        {temporaryUris.map((uri) => (
          <Image
            key={uri}
            accessibilityLabel="New photo"
            source={uri}
            contentFit={isSingle ? 'contain' : 'cover'}
            style={[styles.preview, !isSingle && styles.thumbnail]}
          />
        ))}
      </Row>
      <TextField control={form.control} name="caption" label="Caption (optional)" />
      <SwitchField
        control={form.control}
        name="isShared"
        label="Share with customer"
        hint={`Otherwise only staff see ${isSingle ? 'it' : 'them'}.`}
      />
    </FormSheet>
  );
}

export function CaptionSheet({
  job,
  photo,
  onClose,
}: PhotoSheetProps & { photo: JobPhoto }): ReactElement {
  const updatePhoto = useUpdateJobPhoto(job.id, photo.id);
  const form = useAppForm({
    schema: captionSchema,
    defaultValues: { caption: photo.caption ?? '' },
    serverValues: { caption: photo.caption ?? '' },
    onSubmit: updatePhoto,
    onSuccess: onClose,
  });
  return (
    <FormSheet title="Edit caption" form={form} submitLabel="Save caption" onClose={onClose}>
      <TextField control={form.control} name="caption" label="Caption" autoFocus />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    height: 200,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  thumbnail: { width: 80, height: 80 },
});
