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
import { colors, radii } from '@/constants/theme';
import { shortTextSchema } from '@/lib/field-schemas';
import { useEnqueuePhoto } from '@/offline/use-pending-photos';

const captionSchema = yup.object({ caption: shortTextSchema });
const newPhotoSchema = captionSchema.shape({ isShared: yup.boolean().required() });

interface PhotoSheetProps {
  job: Job;
  onClose: () => void;
}

export function NewPhotoSheet({
  job,
  temporaryUri,
  onClose,
}: PhotoSheetProps & { temporaryUri: string }): ReactElement {
  const enqueuePhoto = useEnqueuePhoto();
  const form = useAppForm({
    schema: newPhotoSchema,
    defaultValues: { caption: '', isShared: false },
    onSubmit: (body) =>
      enqueuePhoto(temporaryUri, (fileName) => ({
        type: 'add_job_photo',
        subject: job.number,
        jobId: job.id,
        fileName,
        body,
      })),
    onSuccess: onClose,
  });
  // The photo itself is unsaved input, even while no field is edited.
  const guardedForm = { ...form, hasUnsavedChanges: true };
  return (
    <FormSheet title="New photo" form={guardedForm} submitLabel="Save photo" onClose={onClose}>
      <Image
        accessibilityLabel="New photo"
        source={temporaryUri}
        contentFit="contain"
        style={styles.preview}
      />
      <TextField control={form.control} name="caption" label="Caption (optional)" />
      <SwitchField
        control={form.control}
        name="isShared"
        label="Share with customer"
        hint="Otherwise only staff see it."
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
  preview: { height: 200, borderRadius: radii.control, backgroundColor: colors.background },
});
