import type { ReactElement, ReactNode } from 'react';
import { useCheckIn } from '@/api/check-ins';
import { useJobPhotos } from '@/api/job-photos';
import { useJob } from '@/api/jobs';
import type { CheckIn, Job, JobPhoto } from '@/api/schema.generated';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';

export interface CheckInProps {
  job: Job;
  checkIn: CheckIn;
  /** The photos of `checkIn.photoIds`. */
  photos: JobPhoto[];
}

interface CheckInLayoutProps {
  title: string;
  jobId: string;
  children: (props: CheckInProps) => ReactNode;
}

/** A screen that renders `children` when the job, its check-in and its photos are loaded. */
export function CheckInLayout({ title, jobId, children }: CheckInLayoutProps): ReactElement {
  const jobQuery = useJob(jobId);
  const checkInQuery = useCheckIn(jobId);
  const photosQuery = useJobPhotos(jobId);
  const vehicle = jobQuery.data?.vehicle;
  const subtitle = vehicle && joinDetails(formatVehicleName(vehicle), vehicle.plate);
  return (
    <Screen header={<ScreenHeader title={title} subtitle={subtitle} />}>
      <QueryState query={jobQuery} shape="cards">
        {(job) => (
          <QueryState query={checkInQuery} shape="cards">
            {(checkIn) => (
              <QueryState query={photosQuery} shape="cards">
                {({ items }) => {
                  const photos = items.filter(({ id }) => checkIn.photoIds.includes(id));
                  return children({ job, checkIn, photos });
                }}
              </QueryState>
            )}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
