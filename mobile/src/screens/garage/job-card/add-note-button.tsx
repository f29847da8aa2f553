import { type ReactElement, useState } from 'react';
import type { Job } from '@/api/schema.generated';
import { TextSheet } from '@/components/garage/text-sheet';
import { Button, type ButtonProps } from '@/components/ui/button';
import { longTextSchema } from '@/lib/field-schemas';
import { useEnqueueCommand } from '@/offline/use-command-queue';

export function AddNoteButton({
  job,
  variant,
}: { job: Job } & Pick<ButtonProps, 'variant'>): ReactElement {
  const enqueueCommand = useEnqueueCommand();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Add a note"
        icon="edit-3"
        variant={variant}
        isFlexible
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TextSheet
          title="Internal note"
          label="Note"
          hint="Only staff see it."
          schema={longTextSchema.required('Write a few words')}
          submitLabel="Save note"
          onSubmit={(text) =>
            enqueueCommand({ type: 'add_job_note', subject: job.number, jobId: job.id, text })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
