import type { z } from 'zod';
import { idSchema, noteSchema } from '../../common/schemas.js';
import { vehicleSelectionSchema } from '../../customers/customers.schemas.js';
import { odometerSchema } from '../../customers/vehicles/vehicles.schemas.js';
import { jobUpdateSchema } from '../../jobs/jobs.schemas.js';

export const jobInputSchema = jobUpdateSchema
  .pick({ mechanicId: true, promisedAt: true })
  .extend({
    ...vehicleSelectionSchema.shape,
    bookingId: idSchema
      .optional()
      .describe('A confirmed or checked-in booking of this location and customer'),
    quoteId: idSchema
      .optional()
      .describe(
        'A quote of this location and customer, which becomes the job. Defaults to that of bookingId.',
      ),
    odometerIn: odometerSchema,
    complaint: noteSchema,
  })
  .meta({ id: 'JobInput' });
export type JobInput = z.output<typeof jobInputSchema>;
