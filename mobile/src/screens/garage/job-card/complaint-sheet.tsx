import type { ReactElement } from 'react';
import { useUpdateJob } from '@/api/jobs';
import type { Job } from '@/api/schema.generated';
import { TextSheet } from '@/components/garage/text-sheet';
import { longTextSchema } from '@/lib/field-schemas';

interface ComplaintSheetProps {
  job: Job;
  onClose: () => void;
}

export function ComplaintSheet({ job, onClose }: ComplaintSheetProps): ReactElement {
  const updateJob = useUpdateJob(job.id);
  return (
    <TextSheet
      title="Customer reported"
      label="In their words"
      hint="The customer sees this too."
      schema={longTextSchema.required('Describe what the customer reported')}
      defaultValue={job.complaint}
      submitLabel="Save"
      onSubmit={(complaint) => updateJob({ complaint })}
      onClose={onClose}
    />
  );
}
