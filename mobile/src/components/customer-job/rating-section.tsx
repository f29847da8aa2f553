import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import * as yup from 'yup';
import type { JobAccess } from '@/api/customer-jobs';
import { useReviewJob } from '@/api/directory';
import type { CustomerJob } from '@/api/schema.generated';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { ReviewCard } from '@/components/reviews/review-card';
import { StarInput } from '@/components/reviews/stars';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { longTextSchema } from '@/lib/field-schemas';
import { showSuccessToast } from '@/lib/toasts';

const reviewSchema = yup.object({ stars: yup.number().required(), text: longTextSchema });

interface RatingProps {
  access: JobAccess;
  job: CustomerJob;
}

function ReviewSheet({
  access,
  job,
  initialStars,
  onClose,
}: RatingProps & { initialStars: number; onClose: () => void }): ReactElement {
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

/** Asks for a rating after delivery, and then shows it. */
export function RatingSection({ access, job }: RatingProps): ReactElement {
  // 0 while the sheet is closed.
  const [selectedStars, setSelectedStars] = useState(0);
  return (
    <>
      {job.review ? (
        <Section title="Your review">
          <ReviewCard review={job.review} timeZone={job.timeZone} />
        </Section>
      ) : (
        <Card>
          <Column gap="none">
            <Text variant="label" isCentered>
              How did {job.garageName} do?
            </Text>
            <Text variant="caption" isCentered>
              Your rating helps other drivers choose.
            </Text>
          </Column>
          <StarInput value={selectedStars} onChange={setSelectedStars} />
        </Card>
      )}
      {selectedStars > 0 && (
        <ReviewSheet
          access={access}
          job={job}
          initialStars={selectedStars}
          onClose={() => setSelectedStars(0)}
        />
      )}
    </>
  );
}
