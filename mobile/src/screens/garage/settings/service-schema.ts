import * as yup from 'yup';
import type { OdometerUnit } from '@/api/schema.generated';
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
  taxable: boolean;
  intervalMonths?: number;
  intervalDistance?: number;
  intervalUnit: OdometerUnit;
  parts: yup.InferType<typeof servicePartSchema>[];
}

export function createServiceSchema(currency: string): yup.ObjectSchema<ServiceValues> {
  return yup.object({
    name: shortTextSchema.required('Enter the service’s name'),
    defaultLabourHours: createNumberSchema({ min: 0.001, max: 999, decimalCount: 3 }).required(
      'Enter the hours',
    ),
    labourRate: createMoneySchema(currency).required('Enter the hourly rate'),
    taxable: yup.boolean().required(),
    intervalMonths: createNumberSchema({ min: 1, max: 120 }),
    intervalDistance: createNumberSchema({ min: 1, max: 999_999 }),
    intervalUnit: yup.string<OdometerUnit>().required(),
    parts: yup.array(servicePartSchema).required(),
  });
}
