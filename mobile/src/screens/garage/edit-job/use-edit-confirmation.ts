import { onlineManager, type QueryObserverResult, useQueryClient } from '@tanstack/react-query';
import { findCachedVehicle } from '@/api/customer-vehicles';
import type { Job, Vehicle, VehicleJob } from '@/api/schema.generated';
import { useVehicleJobs } from '@/api/vehicle-history';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { useOdometerCheck } from '@/components/vehicles/use-odometer-check';
import type { JobEditValues } from './job-edit-schema';

/** Returns the form's `confirmSubmission`, which asks about a lower reading and a new customer. */
export function useEditConfirmation(job: Job): (values: JobEditValues) => Promise<boolean> {
  const requestConfirmation = useConfirmDialog();
  const confirmReading = useOdometerCheck();
  const queryClient = useQueryClient();
  const vehicleJobsQuery = useVehicleJobs(job.customerId, job.vehicleId);

  /** Awaits the first download of the vehicle's jobs, so that an early save is also checked. */
  async function findPreviousJob(): Promise<VehicleJob | undefined> {
    let result: QueryObserverResult<VehicleJob[]> = vehicleJobsQuery;
    while (result.isEnabled && result.isPending && onlineManager.isOnline()) {
      result = await result.refetch({ cancelRefetch: false });
    }
    return result.data?.find(({ createdAt }) => createdAt < job.createdAt);
  }

  /** The job's own vehicle has this job's reading, so its previous job provides the comparison. */
  async function findPreviousReading(
    values: JobEditValues,
  ): Promise<Pick<Vehicle, 'odometer' | 'odometerUnit'> | undefined> {
    if (values.vehicleId !== job.vehicleId) {
      return findCachedVehicle(queryClient, values.customerId, values.vehicleId);
    }
    const previousJob = values.odometerIn === job.odometerIn ? undefined : await findPreviousJob();
    return previousJob && { ...previousJob, odometer: previousJob.odometerIn };
  }

  return async (values) => {
    const previousReading = await findPreviousReading(values);
    const isComparable = previousReading?.odometerUnit === values.odometerUnit;
    if (isComparable && !(await confirmReading(values.odometerIn, previousReading))) {
      return false;
    }
    return (
      values.customerId === job.customerId ||
      requestConfirmation({
        title: 'Change the customer?',
        message: `${job.customerName} loses this job and its link. Their messages become staff-only, and approvals from their app or link are withdrawn. Any check-in signature is removed.`,
        confirmLabel: 'Change customer',
      })
    );
  };
}
