import { z } from 'zod';
import { calendarDateSchema } from '../common/calendar.js';

export const statementQuerySchema = z.object({
  from: calendarDateSchema
    .optional()
    .describe('Inclusive. Defaults to the first day of the month before to.'),
  to: calendarDateSchema.optional().describe('Inclusive. Defaults to, and is capped at, today.'),
});
export type StatementQuery = z.output<typeof statementQuerySchema>;
