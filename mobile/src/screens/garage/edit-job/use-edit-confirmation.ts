import { useQueryClient } from '@tanstack/react-query';
import { findCachedVehicle } from '@/api/customer-vehicles';
import type { Job, Vehicle } from '@/api/schema.generated';
import { useVehicleJobs } from '@/api/vehicle-history';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { useOdometerCheck } from '@/components/vehicles/use-odometer-check';
import type { JobEditValues } from './job-edit-schema';

/** Returns the form's `confirmSubmission`, which asks about a lower reading and a new customer. */
export function useEditConfirmation(job: Job): (values: JobEditValues) => Promise<boolean> {
  const requestConfirmation = useConfirmDialog();
  const confirmReading = useOdometerCheck();
  const queryClient = useQueryClient();
  const { data: vehicleJobs } = useVehicleJobs(job.customerId, job.vehicleId);

  /** The job's own vehicle has this job's reading, so its previous job provides the comparison. */
  function findPreviousReading(
    values: JobEditValues,
  ): Pick<Vehicle, 'odometer' | 'odometerUnit'> | undefined {
    if (values.vehicleId !== job.vehicleId) {
      return findCachedVehicle(queryClient, values.customerId, values.vehicleId);
    }
    const previousJob = vehicleJobs?.find(({ createdAt }) => createdAt < job.createdAt);
    return previousJob && values.odometerIn !== job.odometerIn
      ? { ...previousJob, odometer: previousJob.odometerIn }
      : undefined;
  }

  return async (values) => {
    const previousReading = findPreviousReading(values);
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
