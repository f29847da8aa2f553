import * as yup from 'yup';
import { longTextSchema } from '@/lib/field-schemas';

export const startSchema = yup.object({ start: yup.string().required('Choose a time') });

export const appointmentSchema = startSchema.shape({
  serviceId: yup.string().defined(),
  note: longTextSchema,
});
