import * as yup from 'yup';

export const currentPasswordSchema = yup.string().required('Enter your password');

export const newPasswordSchema = yup
  .string()
  .defined()
  .min(8, 'Use at least 8 characters')
  .max(200, 'Use at most 200 characters');

export function createCodeSchema(channelName: 'text' | 'email'): yup.StringSchema<string> {
  return yup
    .string()
    .defined()
    .transform((text: string) => text.replace(/[\s-]/g, ''))
    .matches(/^\d{6}$/, `Enter the six digits from the ${channelName}`);
}
