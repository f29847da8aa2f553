import { z } from 'zod';
import { sixDigitCodeSchema } from '../../common/one-time-codes.js';
import { emailSchema } from '../../common/schemas.js';
import { currentPasswordSchema, newPasswordSchema } from '../auth/auth.schemas.js';

export const resetCodeInputSchema = z.object({ email: emailSchema }).meta({ id: 'ResetCodeInput' });
export type ResetCodeInput = z.output<typeof resetCodeInputSchema>;

export const passwordResetInputSchema = z
  .object({
    email: emailSchema,
    code: sixDigitCodeSchema,
    newPassword: newPasswordSchema,
  })
  .meta({ id: 'PasswordResetInput' });
export type PasswordResetInput = z.output<typeof passwordResetInputSchema>;

export const passwordChangeInputSchema = z
  .object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordChangeInput' });
export type PasswordChangeInput = z.output<typeof passwordChangeInputSchema>;
