import * as yup from 'yup';
import { createNumberSchema, shortTextSchema } from '@/lib/field-schemas';

const openingPeriodSchema = yup.object({
  weekday: yup.number().required(),
  opensAt: yup.string().defined(),
  closesAt: yup.string().defined(),
});
export type OpeningPeriod = yup.InferType<typeof openingPeriodSchema>;

export const locationSchema = yup.object({
  address: shortTextSchema.required('Enter the street address'),
  town: shortTextSchema.required('Enter the town'),
  postcode: shortTextSchema.max(20, 'Use at most 20 characters'),
  countryCode: yup.string().required(),
  phone: shortTextSchema,
  lat: createNumberSchema({ min: -90, max: 90, decimalCount: 15 }),
  lng: createNumberSchema({ min: -180, max: 180, decimalCount: 15 }),
  slotMinutes: createNumberSchema({ min: 5, max: 480 }).required('Enter the slot length'),
  bays: createNumberSchema({ min: 1, max: 100 }).required('Enter the number of bays'),
  hours: yup
    .array(openingPeriodSchema)
    .required()
    .min(1, 'Open on at least one day')
    .test('order', 'Each day must close after it opens', (periods) =>
      periods.every(({ opensAt, closesAt }) => opensAt !== '' && opensAt < closesAt),
    ),
});
export type LocationValues = yup.InferType<typeof locationSchema>;
