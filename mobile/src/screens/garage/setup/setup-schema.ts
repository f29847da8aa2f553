import * as yup from 'yup';
import { businessSchema } from '@/components/garage/business-fields';
import { locationSchema } from '@/components/locations/location-schema';
import { starterServicesSchema } from './starter-services';

export const setupSchema = locationSchema
  .concat(businessSchema)
  .concat(starterServicesSchema)
  .shape({ hasSecondLocation: yup.boolean().required() });
export type SetupValues = yup.InferType<typeof setupSchema>;
