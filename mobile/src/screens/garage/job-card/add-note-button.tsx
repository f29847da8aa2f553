import { type ReactElement, useState } from 'react';
import * as yup from 'yup';
import type { Job } from '@/api/schema.generated';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { longTextSchema } from '@/lib/field-schemas';
import { useEnqueueCommand } from '@/offline/use-command-queue';

const noteSchema = yup.object({ text: longTextSchema.required('Write a few words') });

function NoteSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const enqueueCommand = useEnqueueCommand();
  const form = useAppForm({
    schema: noteSchema,
    defaultValues: { text: '' },
    onSubmit: ({ text }) =>
      enqueueCommand({ type: 'add_job_note', subject: job.number, jobId: job.id, text }),
    onSuccess: onClose,
  });
  return (
    <FormSheet title="Internal note" form={form} submitLabel="Save note" onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        label="Note"
        hint="Only staff see it."
        kind="multiline"
        autoFocus
      />
    </FormSheet>
  );
}

export function AddNoteButton({ job }: { job: Job }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Add a note"
        icon="edit-3"
        variant="secondary"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NoteSheet job={job} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
