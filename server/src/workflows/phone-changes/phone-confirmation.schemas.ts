import { z } from 'zod';
import { sixDigitCodeSchema } from '../../common/one-time-codes.js';

export const phoneConfirmationInputSchema = z.object({ code: sixDigitCodeSchema });
export type PhoneConfirmationInput = z.output<typeof phoneConfirmationInputSchema>;
