import { z } from 'zod';
import { pricedLineSchema } from '../common/money.js';
import { servicePartSchema } from '../services/services.schemas.js';

const declinedLineSchema = pricedLineSchema
  .extend({ jobNumber: z.string().describe('The job on which it was declined') })
  .meta({ id: 'DeclinedLine' });
export type DeclinedLine = z.output<typeof declinedLineSchema>;

export const workSuggestionsSchema = z
  .object({
    declinedLines: z
      .array(declinedLineSchema)
      .describe("From the vehicle's earlier jobs, at current prices"),
    missingParts: z
      .array(servicePartSchema.pick({ sku: true, name: true }))
      .describe("Usual parts of the draft's services that the job's location does not have"),
  })
  .meta({ id: 'WorkSuggestions' });
export type WorkSuggestions = z.output<typeof workSuggestionsSchema>;
