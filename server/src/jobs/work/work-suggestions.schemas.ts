import { z } from 'zod';
import { servicePartSchema } from '../../catalog/services/services.schemas.js';
import { idSchema } from '../../common/schemas.js';
import { pricedLineSchema } from '../../pricing/pricing.schemas.js';

const jobNumberSchema = z.string().describe('The job on which it was declined');

export const declinedGroupSchema = z
  .object({
    id: idSchema,
    firstLineId: idSchema.describe('Adding or dismissing any line of a group does so for all'),
    title: z.string(),
    jobNumber: jobNumberSchema,
    subtotal: z.number(),
  })
  .meta({ id: 'DeclinedGroup' });

const declinedLineSchema = pricedLineSchema
  .extend({ groupId: idSchema, jobNumber: jobNumberSchema })
  .meta({ id: 'DeclinedLine' });
export type DeclinedLine = z.output<typeof declinedLineSchema>;

export const workSuggestionsSchema = z
  .object({
    declinedGroups: z
      .array(declinedGroupSchema)
      .describe("From the vehicle's earlier jobs, at current prices"),
    declinedLines: z.array(declinedLineSchema).describe('The lines of declinedGroups'),
    missingParts: z
      .array(servicePartSchema.pick({ sku: true, name: true }))
      .describe("Usual parts of the draft's services that the job's location does not have"),
  })
  .meta({ id: 'WorkSuggestions' });
export type WorkSuggestions = z.output<typeof workSuggestionsSchema>;
