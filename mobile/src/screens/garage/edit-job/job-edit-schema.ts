import * as yup from 'yup';
import type { Job, JobUpdate, OdometerUnit } from '@/api/schema.generated';
import { odometerSchema } from '@/components/vehicles/vehicle-schema';

const jobEditSchema = yup.object({
  customerId: yup.string().required(),
  vehicleId: yup.string().required('Choose the vehicle that came in'),
  odometerIn: odometerSchema,
  odometerUnit: yup.string<OdometerUnit>().required(),
  shouldMoveDeposits: yup.boolean(),
});
export type JobEditValues = yup.InferType<typeof jobEditSchema>;

export function isDepositChoiceRequired(job: Job, customerId: string): boolean {
  return job.depositTotal > 0 && customerId !== job.customerId;
}

export function createJobEditSchema(job: Job): typeof jobEditSchema {
  return jobEditSchema.shape({
    shouldMoveDeposits: yup.boolean().when('customerId', {
      is: (customerId: string) => isDepositChoiceRequired(job, customerId),
      then: (schema) => schema.required('Choose who keeps the deposit'),
    }),
  });
}

/** Omits an unchanged `vehicleId`, so that the server assigns that vehicle to a new customer. */
export function createJobUpdate(job: Job, { vehicleId, ...values }: JobEditValues): JobUpdate {
  return vehicleId === job.vehicleId ? values : { ...values, vehicleId };
}
