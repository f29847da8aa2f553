import { z } from 'zod';
import {
  createTextSchema,
  emailSchema,
  nameSchema,
  phoneInputSchema,
} from '../../common/schemas.js';
import { PUSH_PLATFORMS } from '../../common/senders/senders.js';
import { userSchema } from '../users/users.schemas.js';

export const currentPasswordSchema = z.string().min(1).max(200);
export const newPasswordSchema = currentPasswordSchema.min(8);

export const signUpInputSchema = z
  .object({
    name: nameSchema,
    email: emailSchema,
    password: newPasswordSchema,
    phone: phoneInputSchema,
    role: userSchema.shape.role,
  })
  .meta({ id: 'SignUpInput' });
export type SignUpInput = z.output<typeof signUpInputSchema>;

export const signInInputSchema = z
  .object({ email: emailSchema, password: currentPasswordSchema })
  .meta({ id: 'SignInInput' });
export type SignInInput = z.output<typeof signInInputSchema>;

export const pushTokenInputSchema = z.object({
  pushToken: createTextSchema(512).min(1),
  platform: z
    .enum(PUSH_PLATFORMS)
    .optional()
    .describe('Inferred from the format of pushToken when omitted.'),
});
export type PushTokenInput = z.output<typeof pushTokenInputSchema>;

export const authResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'AuthResult' });
export type AuthResult = z.output<typeof authResultSchema>;
