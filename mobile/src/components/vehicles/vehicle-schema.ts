import * as yup from 'yup';
import type { BodyType, OdometerUnit, PaintColor } from '@/api/schema.generated';
import { createNumberSchema, shortTextSchema } from '@/lib/field-schemas';

const MIN_MODEL_YEAR = 1950;
const MAX_MODEL_YEAR = new Date().getFullYear() + 1;

export const odometerSchema = createNumberSchema({ min: 0, max: 9_999_999 }).required(
  'Enter the odometer reading',
);

export const vehicleSchema = yup.object({
  plate: shortTextSchema.max(20, 'Use at most 20 characters').required('Enter the plate'),
  year: createNumberSchema({
    min: MIN_MODEL_YEAR,
    max: MAX_MODEL_YEAR,
    rangeMessage: `Enter a year from ${MIN_MODEL_YEAR} to ${MAX_MODEL_YEAR}`,
  }).required('Enter the year'),
  make: shortTextSchema.required('Enter the make'),
  model: shortTextSchema.required('Enter the model'),
  vin: shortTextSchema.max(17, 'A VIN has at most 17 characters').nullable().optional(),
  odometer: odometerSchema,
  odometerUnit: yup.string<OdometerUnit>().required(),
  bodyType: yup.string<BodyType>().nullable().optional(),
  paintColor: yup.string<PaintColor>().nullable().optional(),
});
export type VehicleValues = yup.InferType<typeof vehicleSchema>;

export const BLANK_VEHICLE: Partial<VehicleValues> = {
  plate: '',
  make: '',
  model: '',
  odometerUnit: 'km',
  bodyType: null,
  paintColor: null,
};
