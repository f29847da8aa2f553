import * as yup from 'yup';

export const currentPasswordSchema = yup.string().required('Enter your password');

export const newPasswordSchema = yup
  .string()
  .defined()
  .min(8, 'Use at least 8 characters')
  .max(200, 'Use at most 200 characters');
