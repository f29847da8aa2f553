import * as yup from 'yup';
import { businessSchema } from '@/components/garage/business-fields';
import { locationSchema } from '@/components/locations/location-schema';
import { createStarterServicesSchema, type StarterServicesValues } from './starter-services';

const garageSchema = locationSchema
  .concat(businessSchema)
  .shape({ hasSecondLocation: yup.boolean().required() });
export type SetupValues = yup.InferType<typeof garageSchema> & StarterServicesValues;

export const setupSchema: yup.ISchema<SetupValues> = yup.lazy(({ currency }: SetupValues) =>
  garageSchema.concat(createStarterServicesSchema(currency)),
);
