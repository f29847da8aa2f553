import * as yup from 'yup';
import {
  createMoneySchema,
  createNumberSchema,
  quantitySchema,
  shortTextSchema,
} from '@/lib/field-schemas';

const servicePartSchema = yup.object({
  sku: yup.string().required(),
  name: yup.string().required(),
  qty: quantitySchema.required('Enter how many'),
});

export interface ServiceValues {
  name: string;
  defaultLabourHours: number;
  labourRate: number;
  parts: yup.InferType<typeof servicePartSchema>[];
}

export function createServiceSchema(currency: string): yup.ObjectSchema<ServiceValues> {
  return yup.object({
    name: shortTextSchema.required('Enter the service’s name'),
    defaultLabourHours: createNumberSchema({ min: 0.001, max: 999, decimalCount: 3 }).required(
      'Enter the hours',
    ),
    labourRate: createMoneySchema(currency).required('Enter the hourly rate'),
    parts: yup.array(servicePartSchema).required(),
  });
}
