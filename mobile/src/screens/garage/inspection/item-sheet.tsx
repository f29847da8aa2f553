import type { ReactElement } from 'react';
import * as yup from 'yup';
import type { InspectionItem, Job } from '@/api/schema.generated';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { AddJobPhotoButton } from '@/components/photos/add-job-photo-button';
import { longTextSchema } from '@/lib/field-schemas';
import { ItemPhotos } from './item-photos';

const noteSchema = yup.object({ note: longTextSchema });

interface ItemSheetProps {
  job: Job;
  item: InspectionItem;
  onSaveNote: (note: string) => Promise<void>;
  onClose: () => void;
}

/** A photo is queued as soon as it is picked, so closing the sheet cannot lose it. */
export function ItemSheet({ job, item, onSaveNote, onClose }: ItemSheetProps): ReactElement {
  const serverValues = { note: item.note ?? '' };
  const form = useAppForm({
    schema: noteSchema,
    defaultValues: serverValues,
    serverValues,
    async onSubmit({ note }) {
      if (note !== serverValues.note) {
        await onSaveNote(note);
      }
    },
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={item.name}
      subtitle="The customer sees these once you share the report or send an estimate for this item."
      form={form}
      submitLabel="Done"
      onClose={onClose}
    >
      <TextField control={form.control} name="note" label="Note (optional)" kind="multiline" />
      <ItemPhotos jobId={job.id} itemName={item.name} />
      <AddJobPhotoButton job={job} body={{ inspectionItemName: item.name, caption: item.name }} />
    </FormSheet>
  );
}
