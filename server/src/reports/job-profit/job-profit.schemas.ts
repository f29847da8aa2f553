import { z } from 'zod';

export const jobProfitSchema = z
  .object({
    grossProfit: z.number().describe('Sales before tax, minus costs and uncostedSubtotal'),
    marginPct: z
      .number()
      .nullable()
      .describe('Of the sales that grossProfit covers. Null without any.'),
    uncostedSubtotal: z.number().describe('The sales of part and sublet lines without a cost'),
  })
  .meta({ id: 'JobProfit' });
export type JobProfit = z.output<typeof jobProfitSchema>;
