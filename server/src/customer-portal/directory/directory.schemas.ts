import { z } from 'zod';
import { serviceSchema } from '../../catalog/services/services.schemas.js';
import {
  geocodingQuerySchema,
  latitudeTextSchema,
  longitudeTextSchema,
} from '../../common/geocoding/geocoding.schemas.js';
import { mediaSchema } from '../../common/media/media.schemas.js';
import { createPageQuerySchema } from '../../common/pagination.js';
import { createTextSchema, idSchema } from '../../common/schemas.js';
import { locationSchema, resolvedPeriodSchema } from '../../garages/locations/locations.schemas.js';

export const directoryQuerySchema = createPageQuerySchema(
  z.object({ sortDistance: z.number(), sortName: createTextSchema(1000), id: idSchema }),
).extend({
  search: createTextSchema(200).optional().describe('A garage name, town or postcode'),
  countryCode: geocodingQuerySchema.shape.countryCode.describe(
    'A town in search is looked up in this country first',
  ),
  lat: latitudeTextSchema.optional(),
  lng: longitudeTextSchema.optional(),
  isCustomer: z
    .stringbool()
    .optional()
    .describe('Filters by whether the garage has a customer record that is linked to the caller'),
});
export type DirectoryQuery = z.output<typeof directoryQuerySchema>;

export const directoryLocationSummarySchema = locationSchema
  .omit({ bays: true, slotMinutes: true, taxes: true })
  .extend({
    hours: z.array(resolvedPeriodSchema),
    garageName: z.string(),
    logo: mediaSchema.nullable(),
    currency: z.string(),
    isTaxInclusive: z.boolean().describe('True when the prices of services include tax'),
    hasAutomaticFees: z.boolean().describe('True when the garage adds fees to every job'),
    distanceKm: z.number().nullable().describe('From lat and lng, or from the searched locality'),
    rating: z.number().nullable().describe('The mean of the reviews, to one decimal'),
    reviewCount: z.number(),
  })
  .meta({ id: 'DirectoryLocationSummary' });
export type DirectoryLocationSummary = z.output<typeof directoryLocationSummarySchema>;

const offeredServiceSchema = serviceSchema
  .pick({ id: true, name: true, defaultLabourHours: true, taxable: true })
  .extend({
    price: z.number().describe('The labour and the usual parts that this location has'),
    partsCoverage: z
      .enum(['none', 'some', 'all'])
      .describe("How many of the service's usual parts price includes"),
  })
  .meta({ id: 'OfferedService' });
export type OfferedService = z.output<typeof offeredServiceSchema>;

export const directoryLocationSchema = directoryLocationSummarySchema
  .omit({ distanceKm: true })
  .extend({
    services: z.array(offeredServiceSchema),
    otherLocations: z.array(directoryLocationSummarySchema).describe('Nearest to this one first'),
  })
  .meta({ id: 'DirectoryLocation' });
export type DirectoryLocation = z.output<typeof directoryLocationSchema>;
