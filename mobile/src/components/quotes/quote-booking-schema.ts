import * as yup from 'yup';
import { longTextSchema } from '@/lib/field-schemas';

export const quoteBookingSchema = yup.object({
  start: yup.string().required('Choose a time'),
  note: longTextSchema,
});
