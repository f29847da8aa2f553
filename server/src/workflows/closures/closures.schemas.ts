import { z } from 'zod';
import { currentPasswordSchema } from '../../accounts/auth/auth.schemas.js';

export const passwordConfirmationSchema = z
  .object({ password: currentPasswordSchema })
  .meta({ id: 'PasswordConfirmation' });
export type PasswordConfirmation = z.output<typeof passwordConfirmationSchema>;
