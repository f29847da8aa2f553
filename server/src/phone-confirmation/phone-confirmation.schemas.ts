import { z } from 'zod';

export const phoneConfirmationInputSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Expected six digits'),
});
export type PhoneConfirmationInput = z.output<typeof phoneConfirmationInputSchema>;
