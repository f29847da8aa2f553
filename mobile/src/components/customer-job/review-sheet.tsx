import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import * as yup from 'yup';
import type { JobAccess } from '@/api/customer-jobs';
import { useReviewJob } from '@/api/directory';
import type { CustomerJob } from '@/api/schema.generated';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { StarInput } from '@/components/reviews/stars';
import { longTextSchema } from '@/lib/field-schemas';
import { showSuccessToast } from '@/lib/toasts';

const reviewSchema = yup.object({ stars: yup.number().required(), text: longTextSchema });

interface ReviewSheetProps {
  access: JobAccess;
  job: CustomerJob;
  initialStars: number;
  onClose: () => void;
}

export function ReviewSheet({
  access,
  job,
  initialStars,
  onClose,
}: ReviewSheetProps): ReactElement {
  const reviewJob = useReviewJob(access);
  const form = useAppForm({
    schema: reviewSchema,
    defaultValues: { stars: initialStars, text: '' },
    onSubmit: reviewJob,
    onSuccess() {
      showSuccessToast('Thanks for your review');
      onClose();
    },
  });
  const { field } = useController({ control: form.control, name: 'stars' });
  return (
    <FormSheet
      title={`Rate ${job.garageName}`}
      form={form}
      submitLabel="Post review"
      onClose={onClose}
    >
      <StarInput value={field.value} onChange={field.onChange} />
      <TextField
        control={form.control}
        name="text"
        label="Your review (optional)"
        hint="Other drivers will see it with your first name."
        kind="multiline"
      />
    </FormSheet>
  );
}
