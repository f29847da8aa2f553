import type { ReactElement } from 'react';
import { type JobAccess, useCreateShareLink } from '@/api/customer-jobs';
import type { CustomerJob } from '@/api/schema.generated';
import { IconButton } from '@/components/ui/icon-button';
import { formatVehicleName } from '@/lib/vehicles';
import { shareLink } from '@/platform/link-sharing';

export function ShareJobButton({
  access,
  job,
}: {
  access: JobAccess;
  job: CustomerJob;
}): ReactElement {
  const createShareLink = useCreateShareLink(access);

  async function shareJob(): Promise<void> {
    const { url } = await createShareLink();
    await shareLink(`Follow my ${formatVehicleName(job.vehicle)} at ${job.garageName}:`, url);
  }

  return <IconButton icon="share" label="Share" onPress={shareJob} />;
}
