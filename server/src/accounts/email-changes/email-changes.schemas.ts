import { z } from 'zod';
import { sixDigitCodeSchema } from '../../common/one-time-codes.js';
import { emailSchema } from '../../common/schemas.js';
import { currentPasswordSchema } from '../auth/auth.schemas.js';

export const emailCodeInputSchema = z
  .object({ email: emailSchema.describe('The new address'), password: currentPasswordSchema })
  .meta({ id: 'EmailCodeInput' });
export type EmailCodeInput = z.output<typeof emailCodeInputSchema>;

export const emailConfirmationSchema = z
  .object({ code: sixDigitCodeSchema })
  .meta({ id: 'EmailConfirmation' });
export type EmailConfirmation = z.output<typeof emailConfirmationSchema>;
