import * as yup from 'yup';
import {
  createNumberSchema,
  priceSchema,
  quantitySchema,
  shortTextSchema,
} from '@/lib/field-schemas';

const servicePartSchema = yup.object({
  sku: yup.string().required(),
  name: yup.string().required(),
  qty: quantitySchema.required('Enter how many'),
});

export const serviceSchema = yup.object({
  name: shortTextSchema.required('Enter the service’s name'),
  defaultLabourHours: createNumberSchema({ min: 0.001, max: 999, decimalCount: 3 }).required(
    'Enter the hours',
  ),
  labourRate: priceSchema.required('Enter the hourly rate'),
  parts: yup.array(servicePartSchema).required(),
});

export type ServiceValues = yup.InferType<typeof serviceSchema>;
