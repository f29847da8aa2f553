import { z } from 'zod';
import { idSchema, noteSchema } from '../common/schemas.js';
import { customerInputSchema } from '../customers/customers.schemas.js';
import { jobUpdateSchema } from '../jobs/jobs.schemas.js';
import { odometerSchema, vehicleInputSchema } from '../vehicles/vehicles.schemas.js';

export const jobInputSchema = jobUpdateSchema
  .pick({ mechanicId: true, promisedAt: true })
  .extend({
    locationId: idSchema,
    customerId: idSchema.optional(),
    newCustomer: customerInputSchema.optional().describe('Created when customerId is absent'),
    vehicleId: idSchema.optional(),
    newVehicle: vehicleInputSchema
      .omit({ odometer: true })
      .optional()
      .describe('Created when vehicleId is absent'),
    odometerIn: odometerSchema,
    complaint: noteSchema,
  })
  .meta({ id: 'JobInput' });
export type JobInput = z.output<typeof jobInputSchema>;
