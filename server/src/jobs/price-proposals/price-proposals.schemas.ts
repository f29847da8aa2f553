import { z } from 'zod';
import { idSchema } from '../../common/schemas.js';
import { priceSchema } from '../../pricing/pricing.schemas.js';

export const priceProposalQuerySchema = z.object({
  cost: z.coerce.number().pipe(priceSchema).describe('Excludes tax'),
  locationId: idSchema,
  jobId: idSchema.optional().describe("Applies the job's taxes in place of the location's"),
  kind: z.enum(['part', 'sublet']).default('part'),
  taxable: z.stringbool().default(true),
});
export type PriceProposalQuery = z.output<typeof priceProposalQuerySchema>;

export const priceProposalSchema = z
  .object({ price: z.number().nullable().describe('Null if the garage has no markupPct') })
  .meta({ id: 'PriceProposal' });
export type PriceProposal = z.output<typeof priceProposalSchema>;
