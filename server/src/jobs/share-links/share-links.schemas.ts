import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../common/schemas.js';
import { vehicleSummarySchema } from '../../customers/vehicles/vehicles.schemas.js';
import { jobProgressSchema, stageSchema } from '../jobs.schemas.js';

export const shareTokenSchema = createTextSchema(100);

export const shareLinkSchema = z.object({ url: z.string() }).meta({ id: 'ShareLink' });
export type ShareLink = z.output<typeof shareLinkSchema>;

/** Holds no price, note, plate, paint colour or contact detail. */
export const sharedJobSchema = jobProgressSchema
  .pick({ stage: true, isOpen: true, timeZone: true })
  .extend({
    garageName: z.string(),
    vehicle: vehicleSummarySchema.pick({ year: true, make: true, model: true }),
    timeline: z
      .array(z.object({ id: idSchema, stage: stageSchema, at: instantSchema }))
      .describe('Newest first'),
  })
  .meta({ id: 'SharedJob' });
export type SharedJob = z.output<typeof sharedJobSchema>;
