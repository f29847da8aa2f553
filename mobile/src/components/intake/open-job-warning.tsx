import type { ReactElement } from 'react';
import { useJobs } from '@/api/jobs';
import { JobRow } from '@/components/jobs/job-row';
import { Banner } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { colors } from '@/constants/theme';

export function OpenJobWarning({
  customerId,
  vehicleId,
  message = 'This vehicle already has an open job.',
}: {
  customerId: string;
  vehicleId: string;
  message?: string;
}): ReactElement | null {
  const { data: jobs } = useJobs({ customerId, isOpen: 'true' }, 100);
  const job = jobs?.find((candidate) => candidate.vehicleId === vehicleId);
  if (!job) {
    return null;
  }
  return (
    <>
      <Banner icon="alert-triangle" color={colors.warning} message={message} />
      <ListCard>
        <JobRow job={job} description={job.number} />
      </ListCard>
    </>
  );
}
