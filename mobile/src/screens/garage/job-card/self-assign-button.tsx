import type { ReactElement } from 'react';
import { useUpdateJob } from '@/api/jobs';
import type { Job } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { useCurrentUser } from '@/context/account-context';

/** Renders for a mechanic while `job` is open and unassigned. */
export function SelfAssignButton({ job }: { job: Job }): ReactElement | null {
  const { staff } = useCurrentUser();
  const updateJob = useUpdateJob(job.id);

  if (staff?.role !== 'mechanic' || !job.isOpen || job.mechanicId !== null) {
    return null;
  }
  return (
    <Button
      label="Assign to me"
      icon="user-check"
      variant="secondary"
      isCompact
      onPress={() => updateJob({ mechanicId: staff.id })}
    />
  );
}
